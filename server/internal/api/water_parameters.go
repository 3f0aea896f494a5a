package api

import (
	"context"

	"brackish/server/internal/api/gen"
	"brackish/server/internal/domain"
)

func (h *handler) ListParameterPresets(_ context.Context, request gen.ListParameterPresetsRequestObject) (gen.ListParameterPresetsResponseObject, error) {
	presets := domain.ListParameterPresets(domain.LanguageOrDefault(request.Params.Language))
	return gen.ListParameterPresets200JSONResponse(mapSlice(presets, toParameterPresetReply)), nil
}

func (h *handler) PreviewWarningLimits(_ context.Context, request gen.PreviewWarningLimitsRequestObject) (gen.PreviewWarningLimitsResponseObject, error) {
	var parser numberParser
	targets := parser.parseTargets(*request.Body)
	if err := parser.buildError(); err != nil {
		return nil, err
	}
	limits := targets.ComputeWarningLimits()
	return gen.PreviewWarningLimits200JSONResponse{WarningLow: toOptionalFloat(limits.Low), WarningHigh: toOptionalFloat(limits.High)}, targets.Validate()
}

func (h *handler) CreateParameter(ctx context.Context, request gen.CreateParameterRequestObject) (gen.CreateParameterResponseObject, error) {
	parameter, err := parseParameterInput(*request.Body)
	if err != nil {
		return nil, err
	}
	parameter, err = h.store.CreateParameter(ctx, request.FarmID, parameter, getOrZero(request.Body.Archived))
	return gen.CreateParameter201JSONResponse(toWaterParameterReply(parameter)), err
}

func (h *handler) UpdateParameter(ctx context.Context, request gen.UpdateParameterRequestObject) (gen.UpdateParameterResponseObject, error) {
	parameter, err := parseParameterInput(*request.Body)
	if err != nil {
		return nil, err
	}
	parameter.ID = request.ParameterID
	parameter, err = h.store.UpdateParameter(ctx, request.FarmID, parameter, getOrZero(request.Body.Archived))
	return gen.UpdateParameter200JSONResponse(toWaterParameterReply(parameter)), err
}

func parseParameterInput(input gen.WaterParameterInput) (domain.WaterParameter, error) {
	var parser numberParser
	parameter := domain.WaterParameter{
		Name:          input.Name,
		Unit:          input.Unit,
		Decimals:      input.Decimals,
		ValidMin:      *parser.parseNumber("validMin", &input.ValidMin),
		ValidMax:      *parser.parseNumber("validMax", &input.ValidMax),
		Targets:       parser.parseTargets(gen.Targets{TargetLow: input.TargetLow, TargetHigh: input.TargetHigh, WarningMargin: input.WarningMargin}),
		ParameterType: (*domain.ParameterType)(input.ParameterType),
		AdviceLow:     getOrZero(input.AdviceLow),
		AdviceHigh:    getOrZero(input.AdviceHigh),
	}
	return parameter, parser.buildError()
}

// numberParser converts numbers to thousandths, and collects the fields that would need rounding.
type numberParser struct {
	rejections []domain.FieldError
}

func (p *numberParser) parseNumber(field string, number *float64) *domain.Thousandths {
	if number == nil {
		return nil
	}
	value, err := domain.NewThousandths(*number)
	if err != nil {
		p.rejections = append(p.rejections,
			domain.NewFieldError(field, domain.FieldTooManyDecimals, "%s %v has more than 3 decimal places", field, *number))
	}
	return &value
}

func (p *numberParser) parseTargets(targets gen.Targets) domain.Targets {
	return domain.Targets{
		TargetLow:     p.parseNumber("targetLow", targets.TargetLow),
		TargetHigh:    p.parseNumber("targetHigh", targets.TargetHigh),
		WarningMargin: p.parseNumber("warningMargin", targets.WarningMargin),
	}
}

func (p *numberParser) buildError() error {
	if len(p.rejections) == 0 {
		return nil
	}
	return domain.NewValidationError(p.rejections...)
}

func toWaterParameterReply(parameter domain.WaterParameter) gen.WaterParameter {
	limits := parameter.ComputeWarningLimits()
	return gen.WaterParameter{
		ID:            parameter.ID,
		Name:          parameter.Name,
		Unit:          parameter.Unit,
		Decimals:      parameter.Decimals,
		ValidMin:      parameter.ValidMin.Float(),
		ValidMax:      parameter.ValidMax.Float(),
		TargetLow:     toOptionalFloat(parameter.TargetLow),
		TargetHigh:    toOptionalFloat(parameter.TargetHigh),
		WarningMargin: toOptionalFloat(parameter.WarningMargin),
		WarningLow:    toOptionalFloat(limits.Low),
		WarningHigh:   toOptionalFloat(limits.High),
		ParameterType: (*gen.ParameterType)(parameter.ParameterType),
		AdviceLow:     toOptionalText(parameter.AdviceLow),
		AdviceHigh:    toOptionalText(parameter.AdviceHigh),
		Archived:      parameter.ArchivedAt != nil,
		HasReadings:   parameter.HasReadings,
	}
}

func toParameterPresetReply(preset domain.WaterParameter) gen.WaterParameterInput {
	parameter := toWaterParameterReply(preset)
	return gen.WaterParameterInput{
		Name:          parameter.Name,
		Unit:          parameter.Unit,
		Decimals:      parameter.Decimals,
		ValidMin:      parameter.ValidMin,
		ValidMax:      parameter.ValidMax,
		TargetLow:     parameter.TargetLow,
		TargetHigh:    parameter.TargetHigh,
		WarningMargin: parameter.WarningMargin,
		ParameterType: parameter.ParameterType,
		AdviceLow:     parameter.AdviceLow,
		AdviceHigh:    parameter.AdviceHigh,
	}
}
