export const CODE_LENGTH = 6;
export const MAX_EMAIL_LENGTH = 254;

const WHOLE_CODE = /\b\d{3}[\s-]?\d{3}\b/;

export function normalizeEmail(email) {
  return email.trim().toLowerCase();
}

function keepDigits(text) {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/**
 * The code after its input changed from `previousCode` to `text`. A pasted code replaces what was
 * typed, and a digit typed after a full code starts a new one.
 */
export function readCodeInput(previousCode, text) {
  const insertedText = text.startsWith(previousCode)
    ? text.slice(previousCode.length)
    : text;
  const [pastedCode] = WHOLE_CODE.exec(insertedText) ?? [];
  if (pastedCode) {
    return keepDigits(pastedCode);
  }
  const isRestart =
    previousCode.length === CODE_LENGTH && /\d/.test(insertedText);
  return keepDigits(isRestart ? insertedText : text);
}

/** 598 as "9:58". */
export function formatCountdown(seconds) {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
