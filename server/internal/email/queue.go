package email

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"math"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	queueName       = "fleetline-email"
	deliverTaskType = "email:deliver"
	workerCount     = 4
	// The request is already committed, so a slow Redis must not hold up the response.
	enqueueTimeout = 300 * time.Millisecond
	maxRetryDelay  = 2 * time.Minute
)

// Queue schedules deliveries with asynq. A job holds only an email's ID, so PostgreSQL can restore a lost one.
type Queue struct {
	redisClient *redis.Client
	client      *asynq.Client
}

// NewQueue returns a Queue on redisClient, which the caller closes.
func NewQueue(redisClient *redis.Client) *Queue {
	return &Queue{redisClient: redisClient, client: asynq.NewClientFromRedisClient(redisClient)}
}

// enqueue does nothing if the email already has a job.
func (q *Queue) enqueue(ctx context.Context, emailID uuid.UUID) error {
	ctx, cancel := context.WithTimeout(ctx, enqueueTimeout)
	defer cancel()
	task := asynq.NewTask(deliverTaskType, []byte(emailID.String()))
	// deliveryDeadline ends the retries. At MaxRetry asynq would archive the task, and its ID would block a new job.
	_, err := q.client.EnqueueContext(ctx, task, asynq.Queue(queueName), asynq.TaskID(emailID.String()), asynq.MaxRetry(math.MaxInt32))
	if errors.Is(err, asynq.ErrTaskIDConflict) {
		return nil
	}
	return err
}

// startConsuming calls deliver for each job, again after every error, until the returned function is called.
func (q *Queue) startConsuming(deliver func(context.Context, uuid.UUID) error, logger *slog.Logger) (stop func(), err error) {
	server := asynq.NewServerFromRedisClient(q.redisClient, asynq.Config{
		Concurrency:              workerCount,
		Queues:                   map[string]int{queueName: 1},
		TaskCheckInterval:        250 * time.Millisecond,
		DelayedTaskCheckInterval: time.Second,
		RetryDelayFunc: func(retryCount int, _ error, _ *asynq.Task) time.Duration {
			return min(time.Second<<min(retryCount, 10), maxRetryDelay)
		},
		ErrorHandler: asynq.ErrorHandlerFunc(func(ctx context.Context, task *asynq.Task, err error) {
			logger.WarnContext(ctx, "email delivery will be retried", "email_id", string(task.Payload()), "error", err)
		}),
		Logger:   queueLogger{logger},
		LogLevel: asynq.WarnLevel,
	})
	return server.Shutdown, server.Start(asynq.HandlerFunc(func(ctx context.Context, task *asynq.Task) error {
		emailID, err := uuid.ParseBytes(task.Payload())
		if err != nil {
			return errors.Join(err, asynq.SkipRetry)
		}
		return deliver(ctx, emailID)
	}))
}

// queueLogger adapts slog to asynq.Logger.
type queueLogger struct {
	logger *slog.Logger
}

func (l queueLogger) Debug(values ...any) { l.logger.Debug(fmt.Sprint(values...)) }
func (l queueLogger) Info(values ...any)  { l.logger.Info(fmt.Sprint(values...)) }
func (l queueLogger) Warn(values ...any)  { l.logger.Warn(fmt.Sprint(values...)) }
func (l queueLogger) Error(values ...any) { l.logger.Error(fmt.Sprint(values...)) }
func (l queueLogger) Fatal(values ...any) { l.Error(values...) }
