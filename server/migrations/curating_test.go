package migrations_test

import (
	"os"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sipdex/server/internal/testdb"
)

func TestEveryStatementOnTheCuratorsPageAffectsARow(t *testing.T) {
	page, err := os.ReadFile("../../docs/curating.md")
	require.NoError(t, err)
	examples := regexp.MustCompile("(?s)```sql\n(.*?);\n```").FindAllStringSubmatch(string(page), -1)
	require.Len(t, examples, strings.Count(string(page), "```sql"))
	require.NotEmpty(t, examples)
	database := testdb.New(t)
	database.Exec(`INSERT INTO barcode_submissions (device_key_hash, code, flavor_id)
		VALUES ('a', '4006381333931', 'holy-lions-lemonade'), ('b', '4006381333931', 'holy-mojito-macaw')`)
	require.NoError(t, database.Store.CountEvent(t.Context(), "app_opened"))

	for _, example := range examples {
		for statement := range strings.SplitSeq(example[1], ";\n") {
			result, err := database.Store.Pool().ExecContext(t.Context(), statement)
			require.NoError(t, err, statement)
			rowCount, err := result.RowsAffected()
			require.NoError(t, err)
			assert.Positive(t, rowCount, statement)
		}
	}
}
