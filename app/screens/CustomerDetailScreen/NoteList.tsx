import { customerRoutes, type Note } from "@jackfield/protocol/customers"
import { useInfiniteQuery, useMutation } from "@tanstack/react-query"
import { memo, type ReactElement, useState } from "react"
import { useStore } from "zustand"

import { Button } from "@/components/Button"
import { ConfirmDialog } from "@/components/ConfirmDialog"
import { SectionLabel } from "@/components/SectionLabel"
import { useAgentSession } from "@/hooks/useAgentSession"
import { describeError } from "@/i18n/describeError"
import { createNotesQuery, removeCachedNote } from "@/models/customers/customerQueries"
import { joinDetails } from "@/utils/describeActivity"
import { formatDayAndTime } from "@/utils/formatTime"
import { LIVE_STALE_TIME_MS } from "@/utils/liveStaleTime"

import { NoteRow } from "./NoteRow"
import { SectionHint } from "./SectionHint"

/** Few enough that the activity below stays in sight. */
const INITIAL_NOTE_COUNT = 3
const NOTE_COUNT_STEP = 20

interface NoteListProps {
  customerId: string
  now: number
}

export const NoteList = memo(function NoteList({ customerId, now }: NoteListProps): ReactElement {
  const { api, agentId, queryClient, customersModel, toasts, t } = useAgentSession()
  const query = useInfiniteQuery({
    ...createNotesQuery(api, customerId),
    staleTime: LIVE_STALE_TIME_MS,
  })
  const [visibleCount, setVisibleCount] = useState(INITIAL_NOTE_COUNT)
  const [noteToDelete, setNoteToDelete] = useState<Note | null>(null)
  const notes = query.data ?? []
  const pendingNotes = useStore(customersModel.noteQueue.store, (state) => state.notes)
    .filter((note) => note.customerId === customerId && !notes.some(({ id }) => id === note.id))
    .reverse()

  const { mutate: deleteNote } = useMutation({
    mutationFn: (note: Note) => api.request(customerRoutes.deleteNote, { params: { id: note.id } }),
    onMutate: () => setNoteToDelete(null),
    onSuccess: (_result, note) => removeCachedNote(queryClient, note),
    onError: (error) => toasts.show({ tone: "danger", message: describeError(t, error) }),
  })

  function showOlderNotes(): void {
    const nextCount = visibleCount + NOTE_COUNT_STEP
    setVisibleCount(nextCount)
    if (nextCount > notes.length) void query.fetchNextPage()
  }

  return (
    <>
      <SectionLabel title={t("customers.notes.title")} />
      {notes.length + pendingNotes.length === 0 && (
        <SectionHint text={t(`customers.notes.empty.${query.status}`)} />
      )}
      {pendingNotes.map((note) => (
        <NoteRow key={note.id} body={note.body} caption={t("customers.notes.pending")} isPending />
      ))}
      {notes.slice(0, visibleCount).map((note) => (
        <NoteRow
          key={note.id}
          body={note.body}
          caption={joinDetails([note.authorName, formatDayAndTime(t, note.createdAt, now)])}
          onDelete={note.authorAgentId === agentId ? () => setNoteToDelete(note) : undefined}
        />
      ))}
      {(notes.length > visibleCount || query.hasNextPage) && (
        <Button
          preset="plain"
          tone="muted"
          label={t("customers.notes.showOlder")}
          isLoading={query.isFetchingNextPage}
          onPress={showOlderNotes}
        />
      )}
      <ConfirmDialog
        isOpen={noteToDelete !== null}
        isDestructive
        title={t("customers.notes.deleteTitle")}
        message={t("customers.notes.deleteMessage")}
        confirmLabel={t("customers.notes.deleteConfirm")}
        onConfirm={() => noteToDelete && deleteNote(noteToDelete)}
        onCancel={() => setNoteToDelete(null)}
      />
    </>
  )
})
