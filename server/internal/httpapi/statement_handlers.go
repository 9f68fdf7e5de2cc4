package httpapi

import (
	"context"
	"errors"
	"fmt"
	"io"

	"github.com/gofiber/fiber/v3"

	"billwren/internal/httpapi/openapi"
	"billwren/internal/statement"
)

// statementResponse streams its body, which the generated response type would buffer.
type statementResponse struct {
	fileName string
	body     io.ReadCloser
}

func (r statementResponse) VisitExportStatementResponse(c fiber.Ctx) error {
	c.Attachment(r.fileName)
	c.Set(fiber.HeaderContentType, "text/csv; charset=utf-8")
	return c.SendStream(r.body)
}

func (h *handlers) ExportStatement(ctx context.Context, request openapi.ExportStatementRequestObject) (openapi.ExportStatementResponseObject, error) {
	period, err := statement.ParsePeriod(request.Params.From, request.Params.To)
	if err != nil {
		return nil, err
	}
	businessID := getActor(ctx).BusinessID
	// A pipe, unlike SendStreamWriter, can fail the response, so a partial statement never looks complete.
	reader, writer := io.Pipe()
	go func() {
		// The body is sent after the handler has returned and its context has ended.
		ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), transferTimeout)
		defer cancel()
		err := statement.WriteCSV(ctx, writer, h.Wallets, businessID, period)
		if err != nil && !errors.Is(err, io.ErrClosedPipe) {
			h.Logger.Error("statement export failed", "business_id", businessID, "error", err)
		}
		writer.CloseWithError(err)
	}()
	return statementResponse{fileName: fmt.Sprintf("billwren-statement-%s-to-%s.csv", period.From, period.To), body: reader}, nil
}
