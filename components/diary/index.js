export { DiaryEditor } from "./DiaryEditor";
export { DiaryInvitation } from "./DiaryInvitation";
export { EmptyDiary } from "./EmptyDiary";
export { EntryGate } from "./EntryGate";
export { EntryList } from "./EntryList";
export { MoodWeek } from "./MoodWeek";
export { NoteEditor } from "./NoteEditor";
export { NotesIntro } from "./NotesIntro";
