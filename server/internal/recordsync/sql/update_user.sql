UPDATE users
SET currency = $2, card_fee_basis_points = $3, card_fee_fixed_minor = $4, updated_at = $5
WHERE id = $1;
