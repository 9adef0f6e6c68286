package lexicon

// Class identifies a "[section]" of the lexicon files, where each is described.
type Class uint8

const maxClassCount = 256

var classesByName = map[string]Class{}

func declareClass(name string) Class {
	classesByName[name] = Class(len(classesByName)) //nolint:gosec // There are fewer than maxClassCount classes.
	return classesByName[name]
}

// The classes of data/assistant.txt.
var (
	MemoryMarker   = declareClass("memoryMarker")
	NoteVerb       = declareClass("noteVerb")
	Attribute      = declareClass("attribute")
	Predicate      = declareClass("predicate")
	PersonalTrait  = declareClass("personalTrait")
	QuestionOpener = declareClass("questionOpener")
	QuestionWord   = declareClass("questionWord")
	QuestionTag    = declareClass("questionTag")
	ReportVerb     = declareClass("reportVerb")
	LookupVerb     = declareClass("lookupVerb")
	Topic          = declareClass("topic")
	StopWord       = declareClass("stopWord")
	DonePrefix     = declareClass("donePrefix")
	DoneVerb       = declareClass("doneVerb")
	DoneSuffix     = declareClass("doneSuffix")
	PaidSuffix     = declareClass("paidSuffix")
	MoveVerb       = declareClass("moveVerb")
	PostponeVerb   = declareClass("postponeVerb")
	MoveTarget     = declareClass("moveTarget")
	CancelVerb     = declareClass("cancelVerb")
	Cancelled      = declareClass("cancelled")
	RecordNoun     = declareClass("recordNoun")
)

// The classes of data/dates.txt.
var (
	TemporalPrefix    = declareClass("temporalPrefix")
	RelativeDay       = declareClass("relativeDay")
	PastDay           = declareClass("pastDay")
	PartOfToday       = declareClass("partOfToday")
	DayPart           = declareClass("dayPart")
	DependentDayPart  = declareClass("dependentDayPart")
	DayPartPrefix     = declareClass("dayPartPrefix")
	ImpliedHour       = declareClass("impliedHour")
	NamedHour         = declareClass("namedHour")
	HourMarker        = declareClass("hourMarker")
	WeakHourMarker    = declareClass("weakHourMarker")
	HourSuffix        = declareClass("hourSuffix")
	OClock            = declareClass("oClock")
	Meridiem          = declareClass("meridiem")
	MinuteWord        = declareClass("minuteWord")
	MinutesToHour     = declareClass("minutesToHour")
	HourToMinutes     = declareClass("hourToMinutes")
	RangeWord         = declareClass("rangeWord")
	RangeStart        = declareClass("rangeStart")
	Between           = declareClass("between")
	TimeZone          = declareClass("timeZone")
	Weekday           = declareClass("weekday")
	ShortWeekday      = declareClass("shortWeekday")
	PluralWeekday     = declareClass("pluralWeekday")
	WeekPrefix        = declareClass("weekPrefix")
	WeekSuffix        = declareClass("weekSuffix")
	RelativeWeek      = declareClass("relativeWeek")
	RelativeMonth     = declareClass("relativeMonth")
	RelativeYear      = declareClass("relativeYear")
	PeriodEdge        = declareClass("periodEdge")
	DayMarker         = declareClass("dayMarker")
	MonthPrefix       = declareClass("monthPrefix")
	PeriodPrefix      = declareClass("periodPrefix")
	Month             = declareClass("month")
	TimeUnit          = declareClass("timeUnit")
	SingleTimeUnit    = declareClass("singleTimeUnit")
	OffsetPrefix      = declareClass("offsetPrefix")
	OffsetSuffix      = declareClass("offsetSuffix")
	DurationPrefix    = declareClass("durationPrefix")
	Every             = declareClass("every")
	RepeatPhrase      = declareClass("repeatPhrase")
	RepeatAdjective   = declareClass("repeatAdjective")
	UnsupportedRepeat = declareClass("unsupportedRepeat")
	Once              = declareClass("once")
	Alternate         = declareClass("alternate")
	OfTheMonth        = declareClass("ofTheMonth")
	FixedPhrase       = declareClass("fixedPhrase")
)

// The classes of data/events.txt.
var (
	NounEvent      = declareClass("nounEvent")
	TimedEvent     = declareClass("timedEvent")
	SocialActivity = declareClass("socialActivity")
	AttendVerb     = declareClass("attendVerb")
	ScheduleVerb   = declareClass("scheduleVerb")
	ScheduledNoun  = declareClass("scheduledNoun")
	TaskNoun       = declareClass("taskNoun")
)

// The classes of data/grammar.txt.
var (
	Conjunction     = declareClass("conjunction")
	Sequence        = declareClass("sequence")
	Companion       = declareClass("companion")
	Venue           = declareClass("venue")
	Preposition     = declareClass("preposition")
	Purpose         = declareClass("purpose")
	Determiner      = declareClass("determiner")
	Self            = declareClass("self")
	Auxiliary       = declareClass("auxiliary")
	Copula          = declareClass("copula")
	Continuation    = declareClass("continuation")
	Request         = declareClass("request")
	CalendarRequest = declareClass("calendarRequest")
	TrailingRequest = declareClass("trailingRequest")
	RequestLink     = declareClass("requestLink")
	Intent          = declareClass("intent")
	LeadingFiller   = declareClass("leadingFiller")
	TrailingFiller  = declareClass("trailingFiller")
	PoliteQuestion  = declareClass("politeQuestion")
	Greeting        = declareClass("greeting")
	ShortGreeting   = declareClass("shortGreeting")
	Thanks          = declareClass("thanks")
	Pleasantry      = declareClass("pleasantry")
	Heading         = declareClass("heading")
	Destination     = declareClass("destination")
	AddVerb         = declareClass("addVerb")
)

// The classes of data/groceries.txt.
var (
	BuyVerb        = declareClass("buyVerb")
	FetchVerb      = declareClass("fetchVerb")
	OutOfStock     = declareClass("outOfStock")
	EntryFiller    = declareClass("entryFiller")
	GroceryUnit    = declareClass("groceryUnit")
	CompoundPrefix = declareClass("compoundPrefix")
	CompoundSuffix = declareClass("compoundSuffix")
	Product        = declareClass("product")
	Brand          = declareClass("brand")
	DurableGood    = declareClass("durableGood")
)

// The classes of data/money.txt.
var (
	PayVerb            = declareClass("payVerb")
	SpentVerb          = declareClass("spentVerb")
	PlannedPaymentVerb = declareClass("plannedPaymentVerb")
	UnpaidWord         = declareClass("unpaidWord")
	MoneyPrefix        = declareClass("moneyPrefix")
	MonthlyWord        = declareClass("monthlyWord")
	BillNoun           = declareClass("billNoun")
	BorrowVerb         = declareClass("borrowVerb")
	LendVerb           = declareClass("lendVerb")
	LoanFiller         = declareClass("loanFiller")
	RepaymentTerm      = declareClass("repaymentTerm")
	RepayVerb          = declareClass("repayVerb")
	SavingsWord        = declareClass("savingsWord")
	SavingsPurpose     = declareClass("savingsPurpose")
	SavingsTarget      = declareClass("savingsTarget")
	SavingsFiller      = declareClass("savingsFiller")
	Withdrawal         = declareClass("withdrawal")
	GoalMarker         = declareClass("goalMarker")
)

// The classes of data/numbers.txt.
var (
	Cardinal       = declareClass("cardinal")
	Hundred        = declareClass("hundred")
	Ordinal        = declareClass("ordinal")
	OrdinalSuffix  = declareClass("ordinalSuffix")
	Fraction       = declareClass("fraction")
	CommonFraction = declareClass("commonFraction")
	Scale          = declareClass("scale")
	SingleScale    = declareClass("singleScale")
	SlangAmount    = declareClass("slangAmount")
	Currency       = declareClass("currency")
	AmountSuffix   = declareClass("amountSuffix")
	AmountPrefix   = declareClass("amountPrefix")
	NumberPrefix   = declareClass("numberPrefix")
	NumberLabel    = declareClass("numberLabel")
	CountedNoun    = declareClass("countedNoun")
	MeasuredInK    = declareClass("measuredInK")
	Unit           = declareClass("unit")
	QuantityWord   = declareClass("quantityWord")
	RankedNoun     = declareClass("rankedNoun")
)

// The classes of data/people.txt.
var (
	Honorific = declareClass("honorific")
	Relative  = declareClass("relative")
)

// The classes of data/spellings.txt.
var (
	spelling     = declareClass("spelling")
	Abbreviation = declareClass("abbreviation")
)

// The classes of data/verbs.txt.
var (
	verbRoot         = declareClass("verbRoot")
	Verb             = declareClass("verb")
	IntransitiveVerb = declareClass("intransitiveVerb")
	AskVerb          = declareClass("askVerb")
)
