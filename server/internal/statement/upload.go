package statement

import (
	"bytes"
	"cmp"
	"context"
	"encoding/gob"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"beres/server/internal/domain"
	"beres/server/internal/postgres"
	"beres/server/internal/records"
	"beres/server/internal/statement/document"
)

const (
	uploadRowKind   = "statementUpload"
	previewLifetime = 24 * time.Hour
	maxTitleLength  = 200
	// workbookExpansion is about how many times its size a workbook takes when unzipped.
	workbookExpansion = 8
)

// File is an uploaded statement. Password is "" if the user gave none.
type File struct {
	Name     string
	Content  []byte
	Password string
}

// Upload reads file and returns its preview. A file that cannot be read is recorded as a failed
// statement, unless another password can open it.
func (s *Service) Upload(ctx context.Context, userID uuid.UUID, file File) (domain.StatementPreview, error) {
	statement := domain.Statement{
		ID:        uuid.New(),
		FileName:  cmp.Or(strings.TrimSpace(lo.Substring(file.Name, 0, maxTitleLength)), "statement"),
		Format:    document.DetectFormat(file.Content),
		Status:    domain.StatementStatusPreview,
		CreatedAt: s.store.Now(),
	}
	expansion := lo.Ternary(statement.Format == domain.StatementFormatXlsx, workbookExpansion, 1)
	release, err := s.reserveCapacity(ctx, userID, int64(expansion*len(file.Content)))
	if err != nil {
		return domain.StatementPreview{}, err
	}
	defer release()

	preview, err := s.createPreview(ctx, userID, statement, file)
	if failure, ok := errors.AsType[*domain.APIError](err); ok &&
		failure.Code != domain.ErrorCodePasswordRequired && failure.Code != domain.ErrorCodeWrongPassword {
		statement.Status, statement.Error = domain.StatementStatusFailed, new(string(failure.Code))
		err = cmp.Or(s.store.Write(ctx, userID, func(tx *records.Tx) error { return records.Save(ctx, tx, statement) }), err)
	}
	return preview, err
}

func (s *Service) createPreview(ctx context.Context, userID uuid.UUID, statement domain.Statement, file File) (domain.StatementPreview, error) {
	source, err := document.Decode(ctx, file.Content, file.Password)
	if err != nil {
		return domain.StatementPreview{}, err
	}
	preview, err := s.buildPreview(ctx, userID, statement, source, domain.StatementOptions{})
	if err != nil {
		return preview, err
	}
	var encoded bytes.Buffer
	if err := gob.NewEncoder(&encoded).Encode(source); err != nil {
		return preview, fmt.Errorf("encode statement %s: %w", statement.ID, err)
	}
	return preview, s.store.Write(ctx, userID, func(tx *records.Tx) error {
		if err := saveAndFlush(ctx, tx, preview.Statement); err != nil {
			return err
		}
		return tx.Queries.InsertStatementUpload(ctx, postgres.InsertStatementUploadParams{
			UserID:      userID,
			StatementID: statement.ID,
			Content:     tx.Key.Encrypt(uploadRowKind, statement.ID, encoded.Bytes()),
			ExpiresAt:   tx.Now.Add(previewLifetime),
		})
	})
}

// withUpload calls run with a statement and, if it is still in preview, its text.
func (s *Service) withUpload(ctx context.Context, userID, id uuid.UUID, run func(domain.Statement, document.Document) error) error {
	sizeBytes, err := s.store.Queries.GetStatementUploadSize(ctx, postgres.GetStatementUploadSizeParams{UserID: userID, StatementID: id})
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return fmt.Errorf("get size of statement %s: %w", id, err)
	}
	release, err := s.reserveCapacity(ctx, userID, sizeBytes)
	if err != nil {
		return err
	}
	defer release()

	var statement domain.Statement
	var source document.Document
	err = s.store.Read(ctx, userID, func(tx *records.Tx) (err error) {
		if statement, err = records.Get[domain.Statement](ctx, tx, id); err == nil && statement.Status == domain.StatementStatusPreview {
			source, err = loadDocument(ctx, tx, id)
		}
		return err
	})
	if err != nil {
		return err
	}
	return run(statement, source)
}

func loadDocument(ctx context.Context, tx *records.Tx, id uuid.UUID) (source document.Document, err error) {
	ciphertext, err := tx.Queries.GetStatementUpload(ctx, postgres.GetStatementUploadParams{UserID: tx.UserID, StatementID: id})
	if err != nil {
		return source, fmt.Errorf("load text of statement %s: %w", id, err)
	}
	encoded, err := tx.Key.Decrypt(uploadRowKind, id, ciphertext)
	if err == nil {
		err = gob.NewDecoder(bytes.NewReader(encoded)).Decode(&source)
	}
	return source, err
}

func deleteUpload(ctx context.Context, tx *records.Tx, id uuid.UUID) error {
	return tx.Queries.DeleteStatementUpload(ctx, postgres.DeleteStatementUploadParams{UserID: tx.UserID, StatementID: id})
}
