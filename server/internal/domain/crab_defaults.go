package domain

import "github.com/google/uuid"

type defaultStatusNames struct {
	healthy, moulting, sick, softShell string
}

var statusNamesByLanguage = map[Language]defaultStatusNames{
	English:    {healthy: "Healthy", moulting: "Moulting", sick: "Sick", softShell: "Soft shell"},
	Vietnamese: {healthy: "Khỏe mạnh", moulting: "Đang lột", sick: "Bị bệnh", softShell: "Vỏ mềm"},
	Indonesian: {healthy: "Sehat", moulting: "Molting", sick: "Sakit", softShell: "Soka"},
}

var symptomsByLanguage = map[Language][]string{
	English:    {"Not eating", "Lethargy", "Shell spots", "Fouled shell", "Black gills", "Lost limb", "Stuck moult"},
	Vietnamese: {"Bỏ ăn", "Lờ đờ", "Đốm vỏ", "Đóng rong", "Đen mang", "Rụng càng, chân", "Lột dính vỏ"},
	Indonesian: {"Tidak makan", "Lesu", "Bercak cangkang", "Cangkang berlumut", "Insang hitam", "Kaki atau capit putus", "Gagal molting"},
}

// NewDefaultStatuses returns the statuses of a new farm.
func NewDefaultStatuses(language Language) []CrabStatus {
	names := statusNamesByLanguage[language]
	statuses := []CrabStatus{
		{Name: names.healthy, Colour: "#30DA88", TimeLimitBasis: BasisStatusChange},
		{Name: names.moulting, Colour: "#FFB020", TimeLimitBasis: BasisLastCheck, TimeLimitMinutes: new(240)},
		{Name: names.sick, Colour: "#FD1F9B", TimeLimitBasis: BasisStatusChange},
		{Name: names.softShell, Colour: "#017EFA", TimeLimitBasis: BasisStatusChange, TimeLimitMinutes: new(120)},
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
