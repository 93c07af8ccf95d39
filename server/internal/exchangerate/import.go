package exchangerate

import (
	"context"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const importBatchSize = 1000

// Import stores dailyRates in one transaction and returns the count of stored rows.
// It replaces earlier imports and skips the dates whose rate the server read from SUNAT.
func Import(ctx context.Context, db *gorm.DB, dailyRates []DailyRate) (int, error) {
	rates := make([]Rate, len(dailyRates))
	for index, dailyRate := range dailyRates {
		rates[index] = Rate{DailyRate: dailyRate, Source: SourceImport, FetchedAt: getLimaMidnight(dailyRate.Date)}
	}
	replaceImported := clause.OnConflict{
		UpdateAll: true,
		Where:     clause.Where{Exprs: []clause.Expression{clause.Eq{Column: "exchange_rates.source", Value: SourceImport}}},
	}

	var storedCount int
	err := db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		result := tx.Clauses(replaceImported).CreateInBatches(rates, importBatchSize)
		storedCount = int(result.RowsAffected)
		return result.Error
	})
	if err != nil {
		return 0, fmt.Errorf("import exchange rates: %w", err)
	}
	return storedCount, nil
}
