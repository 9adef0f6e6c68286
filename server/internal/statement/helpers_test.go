package statement_test

import (
	"bytes"
	"mime/multipart"
	"net/http"
	"os"
	"strings"
	"testing"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"github.com/samber/lo"

	"beres/server/internal/domain"
	"beres/server/internal/servertest"
)

// importer is a device with the statement operations.
type importer struct {
	*servertest.Device
}

func startImporter(tb testing.TB) importer {
	return importer{servertest.Start(tb).SignIn("sinta@example.com")}
}

func loadSample(name string) []byte {
	return lo.Must(os.ReadFile("testdata/samples/" + name))
}

func buildCSV(rows ...string) []byte {
	return []byte("Date,Description,Amount\n" + strings.Join(rows, "\n"))
}

func newTypedTransaction(date, description string, rupiah int64) domain.Transaction {
	return domain.Transaction{
		ID: uuid.New(), Date: lo.Must(civil.ParseDate(date)), Description: description, AmountMinor: rupiah * 100, CreatedAt: servertest.StartTime,
	}
}

func getPath(preview domain.StatementPreview) string {
	return "/statements/" + preview.Statement.ID.String()
}

func (i importer) sendUpload(content []byte, password string) servertest.Response {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	lo.Must0(form.WriteField("password", password))
	lo.Must(lo.Must(form.CreateFormFile("file", "Mutasi%20Mei")).Write(content))
	lo.Must0(form.Close())
	return i.SendBytes(http.MethodPost, "/statements", form.FormDataContentType(), body.Bytes())
}

func (i importer) uploadFile(content []byte) domain.StatementPreview {
	return servertest.DecodeBody[domain.StatementPreview](i.sendUpload(content, ""))
}

func (i importer) sendOptions(preview domain.StatementPreview, options domain.StatementOptions) servertest.Response {
	return i.SendJSON(http.MethodPost, getPath(preview)+"/preview", options)
}

func (i importer) changeOptions(preview domain.StatementPreview, options domain.StatementOptions) domain.StatementPreview {
	return servertest.DecodeBody[domain.StatementPreview](i.sendOptions(preview, options))
}

// sendConfirmation accepts the merge offers of preview.
func (i importer) sendConfirmation(preview domain.StatementPreview, options ...domain.StatementOptions) servertest.Response {
	return i.SendJSON(http.MethodPost, getPath(preview)+"/confirm", domain.StatementConfirmation{
		Options:             lo.FirstOrEmpty(options),
		MergeTransactionIds: lo.Map(preview.MergeOffers, func(offer domain.MergeOffer, _ int) uuid.UUID { return offer.Transaction.ID }),
	})
}

func (i importer) importFile(content []byte, options ...domain.StatementOptions) domain.StatementPreview {
	preview := i.uploadFile(content)
	i.sendConfirmation(preview, options...).RequireSuccess()
	return preview
}

func (i importer) sendDeletion(preview domain.StatementPreview) servertest.Response {
	return i.SendJSON(http.MethodDelete, getPath(preview), nil)
}

func (i importer) listTransactions() []domain.Transaction {
	return servertest.List[domain.Transaction](i.Device)
}
