import HapticFeedback from 'react-native-haptic-feedback';

export const haptics = {
  playTick: () => HapticFeedback.trigger('impactLight'),
  playSuccess: () => HapticFeedback.trigger('notificationSuccess'),
};
