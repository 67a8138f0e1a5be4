export const home = {
  attention: "Needs attention",
  allClear: "All clear",
  allClearDetail: "Nothing is due by distance or by time.",
  nextUp: "Next up",
  expectedBy: "By {{day}} at the latest",
  expectedAround: "Around {{day}}, estimated from your pace",
  otherBikes_one: "{{name}} needs attention",
  otherBikes_other: "{{count}} other bikes need attention",
  remindersOff: "Reminders are off",
  remindersOffDetail: "Allow notifications to be told when a service is due. It will still show here.",
} as const;

export const reminder = {
  channel: "Service reminders",
  title: "{{item}}: {{status}}",
  body: "{{bike}} needs attention. Tap to book it or mark it done.",
} as const;
