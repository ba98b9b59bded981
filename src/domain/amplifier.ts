export const INPUT_KINDS = ['analog', 'digital', 'bluetooth'] as const;
export type InputKind = (typeof INPUT_KINDS)[number];

export interface AmpInput {
  id: string;
  label: string;
  kind: InputKind;
}

/** One gain in dB per equalizer band, lowest band first. */
export type EqCurve = number[];

export interface FactoryEqCurves {
  factory1: EqCurve;
  factory2: EqCurve;
  factory3: EqCurve;
}

export interface AmpIdentity {
  moduleFw: string;
  gatewayFw: string;
  ampFw: string;
  ampModel: string;
  ampSerial: string;
}

export interface AmpCapabilities {
  inputs: AmpInput[];
  factoryEq: FactoryEqCurves;
}

/** The properties of an amplifier that are constant during a connection. */
export interface Amplifier extends AmpIdentity, AmpCapabilities {
  /** ISO 8601 time at which these properties were read. */
  readAt: string;
}

export function getInputLabel(inputs: AmpInput[], inputId: string): string {
  return inputs.find((input) => input.id === inputId)?.label ?? inputId;
}
