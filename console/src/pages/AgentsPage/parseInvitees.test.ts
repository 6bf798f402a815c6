import { expect, test } from "vitest"

import { parseInvitees } from "./parseInvitees"

test.for([
  "alex.morgan@example.com\nsam.patel@example.com",
  "Alex.Morgan@Example.com, sam.patel@example.com;",
  'Alex Morgan <alex.morgan@example.com>; "Sam Patel" <sam.patel@example.com>',
  "Alex\tMorgan\talex.morgan@example.com\r\nSam\tPatel\tsam.patel@example.com\r\n\t\t\r\n",
  "Name,Email\nAlex Morgan,alex.morgan@example.com\nSam Patel,sam.patel@example.com",
  "alex.morgan@example.com,Alex Morgan\n\nsam.patel@example.com (Sam Patel)",
  "alex.morgan@example.com sam.patel@example.com ALEX.MORGAN@example.com",
  "'Alex Morgan' <alex.morgan@example.com>; 'sam.patel@example.com'",
  "mailto:alex.morgan@example.com\nSam Patel <sam.patel@example.com<mailto:sam.patel@example.com>>",
])("%j gives the same two people", (text) => {
  expect(parseInvitees(text).invitees).toEqual([
    { email: "alex.morgan@example.com", displayName: "Alex Morgan" },
    { email: "sam.patel@example.com", displayName: "Sam Patel" },
  ])
})

test("an apostrophe inside a name or an address is kept", () => {
  expect(parseInvitees("'Orla O'Neill' <o'neill@example.com>").invitees).toEqual([
    { email: "o'neill@example.com", displayName: "Orla O'Neill" },
  ])
})

test.for([
  ["alex@example.com\nSam Patel", "Line 2 has no email address"],
  ["alex@example", "Line 1, alex@example: Enter an email address"],
])("%j is refused with its line", ([text, message]) => {
  expect(parseInvitees(text).error).toContain(message)
})
