export const records = {
  weekday: {
    sunday: 'Sunday',
    monday: 'Monday',
    tuesday: 'Tuesday',
    wednesday: 'Wednesday',
    thursday: 'Thursday',
    friday: 'Friday',
    saturday: 'Saturday',
  },
  sessionName: {
    morning: '{{weekday}} morning',
    afternoon: '{{weekday}} afternoon',
    evening: '{{weekday}} evening',
    night: '{{weekday}} night',
    continued: '{{name}} (continued)',
  },
  starterTag: {
    highlight: 'Highlight',
    goal: 'Goal',
    save: 'Save',
    skill: 'Skill',
    mistake: 'Mistake',
    keyPoint: 'Key point',
  },
} as const;
