export const AGE_LIMITS = [18, 19, 21, 25] as const;
export const MIN_RETENTION_DAYS = 1;
export const MAX_RETENTION_DAYS = 90;

type AgeLimit = (typeof AGE_LIMITS)[number];

/** The manager's choices that judge and delete scans. */
export interface DoorRules {
  ageLimit: AgeLimit;
  retentionDays: number;
  /** 0 to 23, local time. */
  nightCutoffHour: number;
}

/** Proposed by onboarding. They apply only after the manager confirms them. */
export const DEFAULT_DOOR_RULES: DoorRules = {
  ageLimit: 21,
  retentionDays: 30,
  nightCutoffHour: 6,
};
