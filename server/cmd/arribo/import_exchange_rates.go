package main

import (
	"context"
	"fmt"
	"os"
	"time"

	"arribo/server/internal/exchangerate"
)

var importExchangeRatesCommand = command{
	name:       "import-exchange-rates",
	parameters: "FILE",
	summary:    "Import past rates from a date,buy,sell CSV file",
	run:        runImportExchangeRates,
}

func runImportExchangeRates(ctx context.Context, call invocation) error {
	if err := call.requireArgumentCount(1); err != nil {
		return err
	}
	rates, err := readRatesFile(call.arguments[0])
	if err != nil {
		return fmt.Errorf("no rate was imported: %w", err)
	}
	database, err := openDatabase(ctx, call.environment)
	if err != nil {
		return err
	}
	defer database.Close()
	if err := database.CheckSchema(ctx); err != nil {
		return err
	}

	storedCount, err := exchangerate.Import(ctx, database.GORM, rates)
	if err != nil {
		return err
	}
	firstDate, lastDate := rates[0].Date.Format(time.DateOnly), rates[len(rates)-1].Date.Format(time.DateOnly)
	fmt.Fprintf(call.output, "Rates from %s to %s: %d imported, %d kept as read from SUNAT\n",
		firstDate, lastDate, storedCount, len(rates)-storedCount)
	return nil
}

func readRatesFile(path string) ([]exchangerate.DailyRate, error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, err
	}
	defer file.Close()

	rates, err := exchangerate.ParseCSV(file, exchangerate.GetLimaDate(time.Now()))
	if err != nil {
		return nil, fmt.Errorf("parse %s: %w", path, err)
	}
	return rates, nil
}
