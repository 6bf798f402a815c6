export const onboarding = {
  title: "Phone setup",
  heading: "Make sure this phone rings",
  introduction: "Calls have to reach you with the screen locked and the app closed.",
  progress: "{{grantedCount}} of {{itemCount}} ready",
  skip: "Skip for now",
  finish: "Go to inbox",
  openSettingsFor: "Open settings: {{title}}",
  statuses: { granted: "Granted", missing: "Missing", pending: "Checking" },
  items: {
    microphone: {
      title: "Microphone",
      consequence: "You can't place or answer calls without it.",
      action: "Allow microphone",
    },
    notifications: {
      title: "Notifications",
      consequence: "Calls and messages can arrive without a sound.",
      action: "Allow notifications",
    },
    phoneAccount: {
      title: "Phone account",
      consequence:
        "The system hasn't accepted Jackfield as a calling app. Check your calling accounts, then restart the phone.",
      action: "Enable phone account",
    },
    fullScreenRinging: {
      title: "Lock-screen calls",
      consequence: "Calls show only as a small banner while the phone is locked.",
      action: "Allow lock-screen calls",
    },
    batteryExemption: {
      title: "Battery exemption",
      consequence: "Battery saving can hold back calls while the phone sleeps.",
      action: "Allow battery exemption",
    },
    push: { title: "Push delivery" },
  },
  pushProblems: {
    no_distributor: {
      consequence:
        "Calls ring only while Jackfield is open. Install a UnifiedPush app, such as ntfy, and exempt it from battery saving.",
      action: "Get a push app",
    },
    refused: {
      consequence:
        "The push service didn't register this phone, so calls ring only while Jackfield is open.",
      action: "Register for push again",
    },
    host_not_allowed: {
      consequence:
        "Your push app uses a server that your organisation doesn't allow. Ask your administrator which one to use.",
      action: "Register for push again",
    },
  },
  makers: {
    title: "Extra steps on {{maker}}",
    explanation:
      "These phones have their own battery rules, which Jackfield can't check. Menu names vary by model.",
    samsung: {
      name: "Samsung",
      steps: [
        "In Settings, open Battery, then Background usage limits.",
        "Add Jackfield and your push app to Never sleeping apps.",
        "Turn off Put unused apps to sleep.",
      ],
    },
    xiaomi: {
      name: "Xiaomi",
      steps: [
        "On Jackfield's settings page, turn on Autostart.",
        "Under Battery saver, choose No restrictions.",
        "Under Other permissions, allow Show on Lock screen and background windows.",
        "Repeat steps 1 and 2 for your push app.",
      ],
    },
    huawei: {
      name: "Huawei and Honor",
      steps: [
        "In Settings, open Battery, then App launch.",
        "Set Jackfield and your push app to Manage manually.",
        "Turn on every switch for both.",
      ],
    },
    oneplus: {
      name: "OnePlus",
      steps: [
        "Under Battery optimisation, set Jackfield and your push app to Don't optimise.",
        "Turn off Deep optimisation and Sleep standby optimisation.",
        "In Recents, lock Jackfield.",
      ],
    },
    oppo: {
      name: "Oppo and Realme",
      steps: [
        "On Jackfield's settings page, open Battery usage.",
        "Allow auto-launch and background activity.",
        "Do the same for your push app.",
      ],
    },
    vivo: {
      name: "Vivo",
      steps: [
        "In Settings, turn on Autostart for Jackfield and your push app.",
        "Under Battery, allow high background power consumption for both.",
      ],
    },
    motorola: {
      name: "Motorola",
      steps: [
        "Set App battery usage to Unrestricted for Jackfield and your push app.",
        "Under Battery, turn off Adaptive battery.",
      ],
    },
    google: {
      name: "Pixel",
      steps: [
        "On Jackfield's settings page, open App battery usage and choose Unrestricted.",
        "Do the same for your push app.",
      ],
    },
    other: {
      name: "Android",
      steps: [
        "On Jackfield's settings page, allow background activity and auto-start, if they are listed.",
        "Do the same for your push app.",
      ],
    },
  },
  ringTest: {
    title: "Ring this phone",
    invitation: "Test with the screen locked",
    explanation:
      "After {{delaySec}} seconds, a test call comes the same way as a customer's. Lock the screen while you wait, or close the app for a harder test.",
    start: "Start test",
    restart: "Test again",
    stages: { waiting: "Lock your screen", sending: "Push sent", ringing: "Phone rang" },
    stageStates: { done: "done", active: "in progress", failed: "failed", upcoming: "not started" },
    countdown: "{{seconds}} s",
    summaries: {
      scheduled: "Test in progress",
      sent: "Test in progress",
      rang: "Rang in {{seconds}} s",
      failed: "Didn't ring",
    },
    success: "Calls can reach this phone.",
    failures: {
      not_registered:
        "This phone wasn't registered for push. Check Push delivery in Phone setup, then test again.",
      host_not_allowed:
        "Your organisation doesn't allow this phone's push server. Ask your administrator which one to use.",
      relay_not_configured: "The server isn't set up to ring iPhones. Tell your administrator.",
      service_unreachable:
        "The server couldn't reach the push service. If it happens again, tell your administrator.",
      service_refused: "The push service refused the call. Tell your administrator.",
      registration_expired:
        "The push service no longer knows this phone. Test again; if it still fails, sign out and back in.",
      not_delivered:
        "The push was sent but didn't arrive in time. Check the connection and battery settings.",
      ringing_blocked:
        "The push arrived, but the system didn't let it ring. Check Do Not Disturb and Phone setup.",
    },
  },
} as const
