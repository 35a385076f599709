/** Where a recording, drawing or scan goes. A new note joins `folderId`, or without one the default folder. */
export type Destination = { into: 'openNote' } | { into: 'newNote'; folderId?: string | null };
