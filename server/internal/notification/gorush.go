package notification

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"strings"
	"time"

	"billwren/internal/config"
)

const gorushTimeout = 10 * time.Second

var gorushPlatforms = map[string]int{"ios": 1, "android": 2}

// GorushSender is a PushSender for a self-hosted gorush gateway (github.com/appleboy/gorush).
type GorushSender struct {
	settings config.Push
	client   *http.Client
}

// NewGorushSender returns a sender. It makes no request.
func NewGorushSender(settings config.Push) *GorushSender {
	return &GorushSender{settings: settings, client: &http.Client{Timeout: gorushTimeout}}
}

type gorushNotification struct {
	Tokens     []string          `json:"tokens"`
	Platform   int               `json:"platform"`
	Title      string            `json:"title"`
	Message    string            `json:"message"`
	Priority   string            `json:"priority"`
	Sound      string            `json:"sound"`
	Data       map[string]string `json:"data"`
	Topic      string            `json:"topic,omitempty"`
	CollapseID string            `json:"collapse_id,omitempty"`
}

// SendPushes returns once the gateway has queued the pushes. The gateway logs a phone that it cannot reach.
func (g *GorushSender) SendPushes(ctx context.Context, pushes []Push) error {
	notifications := make([]gorushNotification, len(pushes))
	for index, push := range pushes {
		notifications[index] = g.convertPush(push)
	}
	body, err := json.Marshal(map[string]any{"notifications": notifications})
	if err != nil {
		return fmt.Errorf("encode pushes: %w", err)
	}
	pushURL := strings.TrimSuffix(g.settings.GatewayURL, "/") + "/api/push"
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, pushURL, bytes.NewReader(body))
	if err != nil {
		return fmt.Errorf("build push request: %w", err)
	}
	request.Header.Set("Content-Type", "application/json")
	response, err := g.client.Do(request)
	if err != nil {
		return fmt.Errorf("call PUSH_GATEWAY_URL: %w", err)
	}
	defer func() { _ = response.Body.Close() }()
	if response.StatusCode != http.StatusOK {
		return fmt.Errorf("PUSH_GATEWAY_URL answered status=%d, expected 200", response.StatusCode)
	}
	return nil
}

func (g *GorushSender) convertPush(push Push) gorushNotification {
	notification := gorushNotification{
		Tokens:   []string{push.Token},
		Platform: gorushPlatforms[push.Platform],
		Title:    push.Title,
		Message:  push.Body,
		Priority: "high",
		Sound:    "default",
		Data: map[string]string{
			"notificationId": push.NotificationID.String(),
			"businessId":     push.BusinessID.String(),
			"kind":           string(push.Kind),
			"targetId":       push.TargetID.String(),
		},
	}
	// On Android gorush reads topic as an FCM broadcast topic, so only iOS may have one.
	if push.Platform == "ios" {
		notification.Topic = g.settings.IOSBundleID
		notification.CollapseID = push.NotificationID.String()
	}
	return notification
}
