package jobs

import (
	"fmt"
	"log/slog"
	"os"
)

// asynqLogger adapts slog to asynq.Logger.
type asynqLogger struct {
	logger *slog.Logger
}

func (adapter asynqLogger) Debug(values ...any) { adapter.logger.Debug(fmt.Sprint(values...)) }
func (adapter asynqLogger) Info(values ...any)  { adapter.logger.Info(fmt.Sprint(values...)) }
func (adapter asynqLogger) Warn(values ...any)  { adapter.logger.Warn(fmt.Sprint(values...)) }
func (adapter asynqLogger) Error(values ...any) { adapter.logger.Error(fmt.Sprint(values...)) }

func (adapter asynqLogger) Fatal(values ...any) {
	adapter.Error(values...)
	os.Exit(1)
}
