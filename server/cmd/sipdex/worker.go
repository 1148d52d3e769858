package main

import (
	"context"
	"time"

	"sipdex/server/internal/digest"
	"sipdex/server/internal/jobs"
)

const (
	queueName      = "sipdex"
	digestSchedule = "0 7 * * *"
)

func runWorker(ctx context.Context, app application) error {
	queue, err := jobs.NewQueue(app.config.RedisURL, queueName)
	if err != nil {
		return err
	}
	imageService, err := app.newImageService()
	if err != nil {
		return err
	}
	worker := jobs.Worker{
		Queue:          queue,
		Logger:         app.logger,
		RenderPreview:  imageService.PrerenderPreview,
		DigestSchedule: digestSchedule,
		DigestDelay:    time.Minute,
	}
	if app.config.SMTP.Host != "" {
		worker.SendDigest = digest.NewMailer(app.config.SMTP, app.store).Send
	}
	return worker.Run(ctx)
}
