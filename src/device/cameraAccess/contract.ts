/** Asks for the camera if that has not been answered yet, and resolves to whether it may be used. */
export type MayFilm = () => Promise<boolean>;
