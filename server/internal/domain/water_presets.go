package domain

// defaultParameterCount is the number of leading presets that a new farm starts with.
const defaultParameterCount = 3

type parameterPreset struct {
	parameterType               ParameterType
	name, adviceLow, adviceHigh translations
	unit                        string
	decimals                    int
	validMax                    Thousandths
	targets                     Targets
}

var defaultSystemName = translations{"Main system", "Hệ thống chính", "Sistem utama"}

// The numbers are thousandths: 7_800 is 7.8.
var parameterPresets = []parameterPreset{
	{
		parameterType: "salinity", name: translations{"Salinity", "Độ mặn", "Salinitas"},
		unit: "ppt", decimals: 1, validMax: 60_000,
		targets: Targets{TargetLow: new(Thousandths(15_000)), TargetHigh: new(Thousandths(25_000))},
		adviceLow: translations{
			"Raise it in small steps with seawater or dissolved sea salt.",
			"Tăng từ từ bằng nước biển hoặc muối biển đã hòa tan.",
			"Naikkan sedikit demi sedikit dengan air laut atau larutan garam laut.",
		},
		adviceHigh: translations{
			"Lower it in small steps by topping up with fresh water.",
			"Giảm từ từ bằng cách châm thêm nước ngọt.",
			"Turunkan sedikit demi sedikit dengan menambah air tawar.",
		},
	},
	{
		parameterType: "ph", name: translations{"pH", "pH", "pH"},
		decimals: 2, validMax: 14_000,
		targets: Targets{TargetLow: new(Thousandths(7_800)), TargetHigh: new(Thousandths(8_400)), WarningMargin: new(Thousandths(300))},
		adviceLow: translations{
			"Test the alkalinity, and dose sodium bicarbonate if it is low.",
			"Đo độ kiềm và bổ sung natri bicacbonat nếu độ kiềm thấp.",
			"Ukur alkalinitas, lalu beri natrium bikarbonat jika nilainya rendah.",
		},
		adviceHigh: translations{
			"Replace some of the water. Test for ammonia, which is more toxic at high pH.",
			"Thay một phần nước. Đo amoniac vì chất này độc hơn khi pH cao.",
			"Ganti sebagian air. Ukur amonia, yang lebih beracun pada pH tinggi.",
		},
	},
	{
		parameterType: "temperature", name: translations{"Temperature", "Nhiệt độ", "Suhu"},
		unit: "°C", decimals: 1, validMax: 50_000,
		targets: Targets{TargetLow: new(Thousandths(26_000)), TargetHigh: new(Thousandths(31_000))},
		adviceLow: translations{
			"Turn on the heater, or cover the tanks to keep the warmth in.",
			"Bật máy sưởi hoặc che kín bể để giữ nhiệt.",
			"Nyalakan pemanas atau tutup bak agar tetap hangat.",
		},
		adviceHigh: translations{
			"Keep the sun off the tanks or run the chiller, and aerate more.",
			"Che nắng cho bể hoặc chạy máy làm mát, đồng thời tăng sục khí.",
			"Naungi bak atau jalankan pendingin, dan tambah aerasi.",
		},
	},
	{
		parameterType: "dissolved_oxygen", name: translations{"Dissolved oxygen", "Oxy hòa tan", "Oksigen terlarut"},
		unit: "mg/L", decimals: 1, validMax: 30_000,
		targets: Targets{TargetLow: new(Thousandths(5_000))},
		adviceLow: translations{
			"Turn up the aeration now, and cut back on feed until it recovers.",
			"Tăng sục khí ngay và giảm thức ăn cho đến khi oxy ổn định lại.",
			"Segera tambah aerasi dan kurangi pakan sampai nilainya pulih.",
		},
	},
	{
		parameterType: "total_ammonia", name: translations{"Total ammonia (TAN)", "Tổng amoniac (TAN)", "Amonia total (TAN)"},
		unit: "mg/L", decimals: 2, validMax: 50_000,
		targets: Targets{TargetHigh: new(Thousandths(1_000))},
		adviceHigh: translations{
			"Cut back on feed, remove uneaten food and replace about a fifth of the water.",
			"Giảm thức ăn, vớt thức ăn thừa và thay khoảng một phần năm lượng nước.",
			"Kurangi pakan, buang sisa pakan, dan ganti sekitar seperlima air.",
		},
	},
	{
		parameterType: "nitrite", name: translations{"Nitrite", "Nitrit", "Nitrit"},
		unit: "mg/L", decimals: 2, validMax: 50_000,
		targets: Targets{TargetHigh: new(Thousandths(500))},
		adviceHigh: translations{
			"Cut back on feed, replace some of the water and make sure the biofilter is working.",
			"Giảm thức ăn, thay một phần nước và kiểm tra bể lọc sinh học.",
			"Kurangi pakan, ganti sebagian air, dan pastikan biofilter bekerja.",
		},
	},
	{
		parameterType: "nitrate", name: translations{"Nitrate", "Nitrat", "Nitrat"},
		unit: "mg/L", decimals: 1, validMax: 1_000_000,
		targets: Targets{TargetHigh: new(Thousandths(60_000))},
		adviceHigh: translations{
			"Replace some of the water and cut back on feed.",
			"Thay một phần nước và giảm thức ăn.",
			"Ganti sebagian air dan kurangi pakan.",
		},
	},
	{
		parameterType: "alkalinity", name: translations{"Alkalinity", "Độ kiềm", "Alkalinitas"},
		unit: "mg/L CaCO₃", validMax: 1_000_000,
		targets: Targets{TargetLow: new(Thousandths(80_000))},
		adviceLow: translations{
			"Dose sodium bicarbonate or lime a little at a time, then test again.",
			"Bổ sung natri bicacbonat hoặc vôi từng ít một rồi đo lại.",
			"Beri natrium bikarbonat atau kapur sedikit demi sedikit, lalu ukur lagi.",
		},
	},
	{parameterType: "calcium", name: translations{"Calcium", "Canxi", "Kalsium"}, unit: "mg/L", validMax: 2_000_000},
	{parameterType: "magnesium", name: translations{"Magnesium", "Magie", "Magnesium"}, unit: "mg/L", validMax: 5_000_000},
}

// ListParameterPresets returns the presets, without ids, named in language.
func ListParameterPresets(language Language) []WaterParameter {
	parameters := make([]WaterParameter, len(parameterPresets))
	for index, preset := range parameterPresets {
		parameters[index] = WaterParameter{
			Name:          preset.name.selectText(language),
			Unit:          preset.unit,
			Decimals:      preset.decimals,
			ValidMax:      preset.validMax,
			Targets:       preset.targets,
			ParameterType: &preset.parameterType,
			AdviceLow:     preset.adviceLow.selectText(language),
			AdviceHigh:    preset.adviceHigh.selectText(language),
		}
	}
	return parameters
}

// ListDefaultParameters returns a new farm's parameters, without ids.
func ListDefaultParameters(language Language) []WaterParameter {
	return ListParameterPresets(language)[:defaultParameterCount]
}

// GetDefaultSystemName returns the name of a new farm's water system.
func GetDefaultSystemName(language Language) string {
	return defaultSystemName.selectText(language)
}
