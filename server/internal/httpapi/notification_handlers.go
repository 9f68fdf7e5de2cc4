package httpapi

import (
	"context"

	"billwren/internal/httpapi/openapi"
	"billwren/internal/notification"
)

func (h *handlers) ListNotifications(ctx context.Context, request openapi.ListNotificationsRequestObject) (openapi.ListNotificationsResponseObject, error) {
	actor := getActor(ctx)
	page, err := h.Notifications.ListNotifications(ctx, actor, buildPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	unreadCount, err := h.Notifications.CountUnread(ctx, actor)
	if err != nil {
		return nil, err
	}
	return openapi.ListNotifications200JSONResponse{
		Items: convertSlice(page.Items, convertNotification), NextCursor: page.NextCursor, UnreadCount: unreadCount,
	}, nil
}

func (h *handlers) MarkNotificationRead(ctx context.Context, request openapi.MarkNotificationReadRequestObject) (openapi.MarkNotificationReadResponseObject, error) {
	if err := h.Notifications.MarkRead(ctx, getActor(ctx), request.Id); err != nil {
		return nil, err
	}
	return openapi.MarkNotificationRead204Response{}, nil
}

func (h *handlers) MarkAllNotificationsRead(ctx context.Context, _ openapi.MarkAllNotificationsReadRequestObject) (openapi.MarkAllNotificationsReadResponseObject, error) {
	if err := h.Notifications.MarkAllRead(ctx, getActor(ctx)); err != nil {
		return nil, err
	}
	return openapi.MarkAllNotificationsRead204Response{}, nil
}

func convertNotification(item notification.Notification) openapi.Notification {
	return openapi.Notification{
		Id:          item.ID,
		BusinessId:  item.BusinessID,
		Kind:        openapi.NotificationKind(item.Kind),
		TargetId:    item.TargetID,
		Title:       item.Title,
		Body:        item.Body,
		NeedsAction: item.NeedsAction,
		ReadAt:      item.ReadAt,
		CreatedAt:   item.CreatedAt,
	}
}
