import Members from './project/Members';
import ProjectForm from './project/ProjectForm';
import ComparePhotos from './ticket/ComparePhotos';
import CompleteTicket from './ticket/CompleteTicket';
import Navigate from './ticket/Navigate';
import TicketDetail from './ticket/TicketDetail';

/** The screens that cover the tab bar. */
export const TICKET_SCREENS = { TicketDetail, Navigate, CompleteTicket, ComparePhotos };

/** The same, for a project's managers only. */
export const MANAGER_SCREENS = { ProjectForm, Members };
