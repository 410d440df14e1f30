import formationsJson from '@assets/formations.json';
import { formationSchema, type Formation } from '@/types/formation';

export const FORMATIONS: readonly Formation[] = formationSchema.array().parse(formationsJson);

export function getFormation(formationId: string): Formation {
  const formation = FORMATIONS.find((candidate) => candidate.id === formationId);
  if (!formation) throw new Error(`No formation has formationId ${formationId}`);
  return formation;
}

/** Returns the formations of `format`, the default first. */
export function listFormations(format: number): Formation[] {
  return FORMATIONS.filter((formation) => formation.format === format);
}

export function hasKeeperSlot(formation: Formation): boolean {
  return formation.slots.some((slot) => slot.position === 'GK');
}

/** Returns the share of the pitch's width that a slot's marker can take without touching the others in its line. */
export function getMarkerWidthShare({ slots }: Formation, slotIndex: number): number {
  const lineSize = slots.filter((slot) => slot.y === slots[slotIndex].y).length;
  return Math.min(0.3, 0.95 / lineSize);
}
