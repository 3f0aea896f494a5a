package domain

import "github.com/google/uuid"

var (
	healthyName   = translations{"Healthy", "Khỏe mạnh", "Sehat"}
	moultingName  = translations{"Moulting", "Đang lột", "Molting"}
	sickName      = translations{"Sick", "Bị bệnh", "Sakit"}
	softShellName = translations{"Soft shell", "Vỏ mềm", "Soka"}
)

var symptomsByLanguage = map[Language][]string{
	English:    {"Not eating", "Lethargy", "Shell spots", "Fouled shell", "Black gills", "Lost limb", "Stuck moult"},
	Vietnamese: {"Bỏ ăn", "Lờ đờ", "Đốm vỏ", "Đóng rong", "Đen mang", "Rụng càng, chân", "Lột dính vỏ"},
	Indonesian: {"Tidak makan", "Lesu", "Bercak cangkang", "Cangkang berlumut", "Insang hitam", "Kaki atau capit putus", "Gagal molting"},
}

// NewDefaultStatuses returns the statuses of a new farm.
func NewDefaultStatuses(language Language) []CrabStatus {
	statuses := []CrabStatus{
		{Name: healthyName.selectText(language), Colour: "#30DA88", TimeLimitBasis: BasisStatusChange},
		{Name: moultingName.selectText(language), Colour: "#FFB020", TimeLimitBasis: BasisLastCheck, TimeLimitMinutes: new(240)},
		{Name: sickName.selectText(language), Colour: "#FD1F9B", TimeLimitBasis: BasisStatusChange},
		{Name: softShellName.selectText(language), Colour: "#017EFA", TimeLimitBasis: BasisStatusChange, TimeLimitMinutes: new(120)},
	}
	for index := range statuses {
		statuses[index].ID, statuses[index].SortIndex, statuses[index].CountsAlive = uuid.New(), index, true
	}
	return statuses
}

// GetDefaultSymptoms returns the symptom list of a new farm.
func GetDefaultSymptoms(language Language) []string {
	return symptomsByLanguage[language]
}
