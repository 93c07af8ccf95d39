package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"time"

	"arribo/server/internal/exchangerate"
)

const (
	dayFirstFlag   = "--day-first"
	monthFirstFlag = "--month-first"
)

var importExchangeRatesCommand = command{
	name:       "import-exchange-rates",
	parameters: "[" + dayFirstFlag + " | " + monthFirstFlag + "] FILE",
	summary:    "Import past rates from a date,buy,sell CSV file",
	run:        runImportExchangeRates,
}

func runImportExchangeRates(ctx context.Context, call invocation) error {
	dateOrder := exchangerate.DetectOrder
	if call.extractFlag(dayFirstFlag) {
		dateOrder = exchangerate.DayFirst
	} else if call.extractFlag(monthFirstFlag) {
		dateOrder = exchangerate.MonthFirst
	}
	if err := call.requireArgumentCount(1); err != nil {
		return err
	}
	rates, err := readRatesFile(call.arguments[0], dateOrder)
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

func readRatesFile(path string, dateOrder exchangerate.DateOrder) ([]exchangerate.DailyRate, error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, err
	}
	defer file.Close()

	rates, err := exchangerate.ParseCSV(file, dateOrder, exchangerate.GetLimaDate(time.Now()))
	if errors.Is(err, exchangerate.ErrAmbiguousDateOrder) {
		err = fmt.Errorf("%w; run again with %s or %s", err, dayFirstFlag, monthFirstFlag)
	}
	if err != nil {
		return nil, fmt.Errorf("parse %s: %w", path, err)
	}
	return rates, nil
}
