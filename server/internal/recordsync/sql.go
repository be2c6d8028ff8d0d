package recordsync

import "embed"

//go:embed sql/*.sql
var sqlFiles embed.FS

var (
	deleteSaleChildrenSQL   = mustReadSQL("delete_sale_children.sql")
	deleteTombstonesSQL     = mustReadSQL("delete_tombstones.sql")
	insertSaleLinesSQL      = mustReadSQL("insert_sale_lines.sql")
	insertSaleStockMovesSQL = mustReadSQL("insert_sale_stock_moves.sql")
	lockUserSQL             = mustReadSQL("lock_user.sql")
	pullChangesSQL          = mustReadSQL("pull_changes.sql")
	pullEventsSQL           = mustReadSQL("pull_events.sql")
	pullExpensesSQL         = mustReadSQL("pull_expenses.sql")
	pullProductsSQL         = mustReadSQL("pull_products.sql")
	pullSaleLinesSQL        = mustReadSQL("pull_sale_lines.sql")
	pullSalesSQL            = mustReadSQL("pull_sales.sql")
	pullStockMovesSQL       = mustReadSQL("pull_stock_moves.sql")
	pullTombstonesSQL       = mustReadSQL("pull_tombstones.sql")
	pullUserSQL             = mustReadSQL("pull_user.sql")
	purgeEventsSQL          = mustReadSQL("purge_events.sql")
	purgeExpensesSQL        = mustReadSQL("purge_expenses.sql")
	purgeProductsSQL        = mustReadSQL("purge_products.sql")
	purgeSalesSQL           = mustReadSQL("purge_sales.sql")
	purgeSelectUsersSQL     = mustReadSQL("purge_select_users.sql")
	resendTombstonesSQL     = mustReadSQL("resend_tombstones.sql")
	selectHasSaleSQL        = mustReadSQL("select_has_sale.sql")
	selectVersionsSQL       = mustReadSQL("select_versions.sql")
	updateCursorSQL         = mustReadSQL("update_cursor.sql")
	updateUserSQL           = mustReadSQL("update_user.sql")
	upsertEventsSQL         = mustReadSQL("upsert_events.sql")
	upsertExpensesSQL       = mustReadSQL("upsert_expenses.sql")
	upsertProductsSQL       = mustReadSQL("upsert_products.sql")
	upsertSalesSQL          = mustReadSQL("upsert_sales.sql")
	upsertStockMovesSQL     = mustReadSQL("upsert_stock_moves.sql")
)

func mustReadSQL(fileName string) string {
	content, err := sqlFiles.ReadFile("sql/" + fileName)
	if err != nil {
		panic(err)
	}
	return string(content)
}
