package migrations_test

import (
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sipdex/server/internal/testdb"
)

func TestDeleteIsRefusedWithAHint(t *testing.T) {
	database := testdb.New(t)
	for _, table := range []string{"brands", "tags", "flavors", "sampler_boxes", "cards"} {
		for _, statement := range []string{"DELETE FROM " + table, "TRUNCATE " + table + " CASCADE"} {
			var actual *pgconn.PgError
			require.ErrorAs(t, database.TryExec(statement), &actual, statement)
			assert.Contains(t, actual.Hint, "UPDATE "+table+" SET active = false")
		}
	}
}

func TestInvalidEditIsRefusedWithItsCause(t *testing.T) {
	database := testdb.New(t)
	const onFlavor = " WHERE id = 'holy-lions-lemonade'"
	for _, test := range []struct{ statement, cause string }{
		{`UPDATE flavors SET id = 'other'` + onFlavor, "cannot change id"},
		{`UPDATE flavors SET tags = '{apple,aple}'` + onFlavor, `unknown tag "aple"`},
		{`UPDATE flavors SET tags = '{apple,apple}'` + onFlavor, "repeated, NULL or nested"},
		{`UPDATE flavors SET tags = '{{apple},{pear}}'` + onFlavor, "repeated, NULL or nested"},
		{`UPDATE flavors SET tags = '{NULL}'` + onFlavor, "repeated, NULL or nested"},
		{`UPDATE flavors SET barcodes = '{036000291453}'` + onFlavor, "wrong check digit"},
		{`UPDATE flavors SET barcodes = '{12345}'` + onFlavor, "not 8, 12 or 13 digits"},
		{`UPDATE flavors SET barcodes = '{036000291452,0036000291452}'` + onFlavor, "repeated"},
		{`UPDATE flavors SET barcodes = '{4260160950010}'` + onFlavor, `already belongs to flavor "28-black-acai"`},
		{`UPDATE flavors SET category = 'soda'` + onFlavor, "use_energy_hydration"},
		{`UPDATE flavors SET brand_id = 'nobody'` + onFlavor, "insert_the_brand_first"},
		{`UPDATE flavors SET name = ' '` + onFlavor, "use_1_to_80_characters"},
		{`UPDATE flavors SET name = E'\t\n'` + onFlavor, "use_1_to_80_characters"},
		{`UPDATE flavors SET created_at = 'infinity'` + onFlavor, "use_a_date"},
		{`UPDATE flavors SET image_url = 'https://example.com/a.jpg'` + onFlavor, "sipdex_import_image"},
		{`INSERT INTO brands (id, name) VALUES ('Red Bull', 'Red Bull')`, "lower_case_ascii"},
		{`UPDATE tags SET label = label - 'ca'`, "en_de_es_nl_ca"},
		{`UPDATE tags SET label = label || '{"de": 1}'`, "en_de_es_nl_ca"},
		{`UPDATE tags SET color = 'red'`, "6_hex_digits"},
		{`UPDATE sampler_boxes SET flavor_ids = '{nothing}'`, `unknown flavor "nothing"`},
		{`UPDATE sampler_boxes SET flavor_ids = '{}'`, "at_least_one_flavor"},
		{`UPDATE cards SET unlock_rule = '{"type": "owned"}'`, "type_must_be"},
		{`UPDATE cards SET unlock_rule = '{"type": "tried", "count": "3"}'`, "count_must_be_an_integer"},
		{`UPDATE cards SET unlock_rule = '{"type": "tried", "brand": "holy"}'`, "takes_only_type_count_and_brandid"},
		{`UPDATE cards SET unlock_rule = '{"type": "brandComplete"}'`, "needs_a_brandid"},
		{`UPDATE cards SET unlock_rule = '{"type": "brandComplete", "brandId": "nobody"}'`, `unknown brandId "nobody"`},
	} {
		assert.ErrorContains(t, database.TryExec(test.statement), test.cause, test.statement)
	}
}

func TestBarcodesArePaddedTo13Digits(t *testing.T) {
	database := testdb.New(t)

	assert.Equal(t, "{0000096385074,0036000291452}", database.QueryText(
		`UPDATE flavors SET barcodes = '{96385074,036000291452}' WHERE id = 'holy-lions-lemonade' RETURNING barcodes`))
}

func TestConcurrentEditsCannotPutABarcodeOnTwoFlavors(t *testing.T) {
	database := testdb.New(t)
	const statement = `UPDATE flavors SET barcodes = '{4006381333931}' WHERE id = $1`
	first, err := database.Store.Pool().BeginTx(t.Context(), nil)
	require.NoError(t, err)
	_, err = first.ExecContext(t.Context(), statement, "holy-lions-lemonade")
	require.NoError(t, err)
	var second sync.WaitGroup
	second.Go(func() { assert.ErrorContains(t, database.TryExec(statement, "holy-mojito-macaw"), "already belongs") })

	database.WaitUntilBlocked()
	require.NoError(t, first.Commit())
	second.Wait()
}

func TestAcceptingABarcodeOfAnotherFlavorIsRefused(t *testing.T) {
	database := testdb.New(t)
	database.Exec(`INSERT INTO barcode_submissions (device_key_hash, code, flavor_id)
		VALUES ('a', '4260160950010', 'holy-lions-lemonade')`)

	err := database.TryExec(`UPDATE barcode_submissions SET status = 'accepted'`)

	assert.ErrorContains(t, err, `already belongs to flavor "28-black-acai"`)
}

func TestPendingViewLeavesOutACodeThatTheFlavorHas(t *testing.T) {
	database := testdb.New(t)
	database.Exec(`INSERT INTO barcode_submissions (device_key_hash, code, flavor_id)
		VALUES ('a', '4260160950010', '28-black-acai')`)

	assert.Zero(t, database.CountRows("pending_barcodes"))
}
