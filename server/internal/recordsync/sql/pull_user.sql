SELECT currency, card_fee_basis_points, card_fee_fixed_minor, updated_at, synced_at
FROM users
WHERE id = $1;
