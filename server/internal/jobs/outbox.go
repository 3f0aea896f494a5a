// Package jobs holds the work that runs outside requests.
package jobs

import (
	"context"
	"log/slog"
	"time"

	"brackish/server/internal/domain"
	"brackish/server/internal/mail"
	"brackish/server/internal/store"
)

// outboxPollInterval paces retries; new messages are sent at once through Wake.
const outboxPollInterval = 2 * time.Second

// MailDispatcher sends the messages in the outbox.
type MailDispatcher struct {
	store  *store.Store
	sender mail.Sender
	logger *slog.Logger
	wake   chan struct{}
}

// NewMailDispatcher returns a dispatcher that is idle until Run or DeliverDue is called.
func NewMailDispatcher(store *store.Store, sender mail.Sender, logger *slog.Logger) *MailDispatcher {
	return &MailDispatcher{store: store, sender: sender, logger: logger, wake: make(chan struct{}, 1)}
}

// Wake makes Run read the outbox now. It never blocks.
func (d *MailDispatcher) Wake() {
	select {
	case d.wake <- struct{}{}:
	default:
	}
}

// Run delivers messages until ctx is cancelled.
func (d *MailDispatcher) Run(ctx context.Context) {
	ticker := time.NewTicker(outboxPollInterval)
	defer ticker.Stop()
	for {
		if err := d.DeliverDue(ctx); err != nil && ctx.Err() == nil {
			d.logger.Error("read mail outbox", "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-d.wake:
		case <-ticker.C:
		}
	}
}

// DeliverDue discards expired messages and attempts each due one.
func (d *MailDispatcher) DeliverDue(ctx context.Context) error {
	// Shutdown waits for the current message: rolling back after sending it would send it twice.
	deliveryCtx := context.WithoutCancel(ctx)
	for ctx.Err() == nil {
		if err := d.store.DeleteExpiredMail(ctx); err != nil {
			return err
		}
		isFound, err := d.store.DeliverNextMail(deliveryCtx, func(outgoing domain.Mail) bool {
			err := d.sendMail(deliveryCtx, outgoing)
			if err != nil {
				d.logger.Warn("send mail", "template", outgoing.Template, "error", err)
			}
			return err == nil
		})
		if err != nil || !isFound {
			return err
		}
	}
	return ctx.Err()
}

func (d *MailDispatcher) sendMail(ctx context.Context, outgoing domain.Mail) error {
	message, err := mail.Render(outgoing)
	if err != nil {
		return err
	}
	return d.sender.Send(ctx, message)
}
