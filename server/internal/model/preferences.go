package model

// ReminderPrefs is an account's one preferences record. Its ID is the user's ID.
type ReminderPrefs struct {
	Record
	Push             bool   `json:"push"`
	Email            bool   `json:"email"`
	SoonDistance     int    `json:"soonDistance"`
	SoonDistanceUnit string `json:"soonDistanceUnit"`
	SoonDays         int    `json:"soonDays"`
	OdoCheckDays     int    `json:"odoCheckDays"`
	BatteryCheckDays int    `json:"batteryCheckDays"`
	UnitDefault      string `json:"unitDefault"`
	CurrencyDefault  string `json:"currencyDefault"`
}
