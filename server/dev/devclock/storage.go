package devclock

import (
	"time"

	"gorm.io/gorm"
)

// LoadOffset restores the offset that SaveOffset stored, so that a restart never moves the clock to
// before the newest ledger entry.
func (c *Clock) LoadOffset(db *gorm.DB) error {
	if err := db.Exec("CREATE TABLE IF NOT EXISTS dev_clock_offsets (nanoseconds bigint NOT NULL)").Error; err != nil {
		return err
	}
	var nanoseconds int64
	if err := db.Raw("SELECT coalesce(max(nanoseconds), 0) FROM dev_clock_offsets").Scan(&nanoseconds).Error; err != nil {
		return err
	}
	c.SetOffset(time.Duration(nanoseconds))
	return nil
}

// SaveOffset stores the current offset. LoadOffset must have run on db.
func (c *Clock) SaveOffset(db *gorm.DB) error {
	return db.Exec("INSERT INTO dev_clock_offsets VALUES (?)", c.GetOffset().Nanoseconds()).Error
}
