package database

import (
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
)

// uuidCodec sends a uuid.UUID argument as its 16 bytes. By default pgx calls its driver.Valuer,
// fails to encode the resulting string, and parses that string again.
type uuidCodec struct {
	pgtype.UUIDCodec
}

func (c uuidCodec) PlanEncode(typeMap *pgtype.Map, oid uint32, format int16, value any) pgtype.EncodePlan {
	if _, isUUID := value.(uuid.UUID); isUUID && format == pgtype.BinaryFormatCode {
		return uuidEncodePlan{}
	}
	return c.UUIDCodec.PlanEncode(typeMap, oid, format, value)
}

type uuidEncodePlan struct{}

func (uuidEncodePlan) Encode(value any, buffer []byte) ([]byte, error) {
	id := value.(uuid.UUID)
	return append(buffer, id[:]...), nil
}
