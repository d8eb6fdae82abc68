import { roundNumber } from '../numbers/round-number';
import type { FieldSoil } from './schemas';
import { classifyTexture } from './texture';
import type { Topsoil } from './topsoil';

export function describeTopsoil(topsoil: Topsoil): FieldSoil {
  return {
    texture: classifyTexture(topsoil),
    ph: topsoil.ph === null ? null : roundNumber(topsoil.ph, 1),
  };
}
