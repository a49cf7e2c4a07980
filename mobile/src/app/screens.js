import Members from './project/Members';
import ProjectForm from './project/ProjectForm';

/** The screens that cover the tab bar. */
export const TICKET_SCREENS = {};

/** The same, for a project's managers only. */
export const MANAGER_SCREENS = { ProjectForm, Members };
