package calendar

import (
	"slices"
	"time"

	"github.com/rickar/cal/v2"
	"github.com/rickar/cal/v2/au"
)

// bankHolidays are the NSW days on which banks do not process payments. The library's au.HolidaysNSW lacks the
// August bank holiday and the additional Anzac Day of 2026 and 2027.
var bankHolidays = []*cal.Holiday{
	au.NewYear,
	au.AustraliaDay,
	au.GoodFriday,
	au.EasterMonday,
	au.AnzacDay,
	au.AnzacDayActWa.Clone(&cal.Holiday{StartYear: 2026, EndYear: 2027}),
	au.QueensBirthday,
	{Name: "Bank Holiday", Month: time.August, Weekday: time.Monday, Offset: 1, Func: cal.CalcWeekdayOffset},
	au.LabourDayActNswSa,
	au.ChristmasDay,
	au.BoxingDay,
}

// BusinessCalendar decides which dates are business days. It is immutable and safe for concurrent use.
type BusinessCalendar struct {
	extraHolidays map[Date]bool
}

// NewBusinessCalendar returns the NSW banking calendar with extraHolidays also treated as holidays.
func NewBusinessCalendar(extraHolidays []Date) *BusinessCalendar {
	businessCalendar := &BusinessCalendar{extraHolidays: make(map[Date]bool, len(extraHolidays))}
	for _, date := range extraHolidays {
		businessCalendar.extraHolidays[date] = true
	}
	return businessCalendar
}

func (c *BusinessCalendar) isHoliday(date Date) bool {
	year := date.ToUTCMidnight().Year()
	return c.extraHolidays[date] || slices.ContainsFunc(bankHolidays, func(holiday *cal.Holiday) bool {
		_, observed := holiday.Calc(year)
		return NewDate(observed.Date()) == date
	})
}

// IsBusinessDay reports whether date is a weekday that is not a holiday.
func (c *BusinessCalendar) IsBusinessDay(date Date) bool {
	weekday := date.Weekday()
	return weekday != time.Saturday && weekday != time.Sunday && !c.isHoliday(date)
}

// AdjustToBusinessDay returns the first business day on or after date.
func (c *BusinessCalendar) AdjustToBusinessDay(date Date) Date {
	for !c.IsBusinessDay(date) {
		date = date.AddDays(1)
	}
	return date
}

// AddBusinessDays returns the dayCount-th business day after date, or before it if dayCount is negative.
func (c *BusinessCalendar) AddBusinessDays(date Date, dayCount int) Date {
	step := 1
	if dayCount < 0 {
		step = -1
	}
	for dayCount != 0 {
		date = date.AddDays(step)
		if c.IsBusinessDay(date) {
			dayCount -= step
		}
	}
	return date
}
