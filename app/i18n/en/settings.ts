export const settings = {
  title: "Settings",
  loadFailed: "Couldn't load your settings",
  sections: { calls: "Calls", phone: "This phone" },
  callerId: {
    title: "Default caller ID",
    none: "No numbers. Ask your administrator.",
  },
  region: {
    title: "Default region",
    search: "Search regions",
    searchHint: "Name or dialling code",
    tenantDefault: "Same as organisation",
    noMatches: "No region matches",
    noMatchesHint: "Check the spelling, or type a dialling code such as +44.",
  },
  ringtone: {
    title: "Ringtone",
    hints: {
      android: "Tap a ringtone to hear it.",
      ios: "Tap a ringtone to hear it. iOS doesn't let apps preview the phone's own.",
    },
    names: { system: "Phone's ringtone", exchange: "Exchange", pulse: "Pulse", chime: "Chime" },
  },
  checklist: {
    ready: "Ready for calls",
    incomplete: "Calls may not ring",
    missingCount: "{{count}} missing",
  },
  diagnostics: { title: "Diagnostics", subtitle: "Network and call quality" },
  signOut: {
    action: "Sign out",
    title: "Sign out?",
    message: "This phone will stop ringing until you sign in again.",
    unsentNotes_one:
      "1 note hasn't been sent. Your team won't see it until you sign in on this phone again.",
    unsentNotes_other:
      "{{count}} notes haven't been sent. Your team won't see them until you sign in on this phone again.",
    duringCall: "Hang up first",
  },
  version: "Jackfield {{version}}",
} as const
