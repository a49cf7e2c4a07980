export const MB = 1024 * 1024;

export const LIMITS = {
  displayName: 60,
  projectName: 80,
  projectDescription: 500,
  planName: 80,
  planBytes: 20 * MB,
  planOpacity: { min: 0.2, max: 1 },
  title: { min: 3, max: 100 },
  description: 2000,
  note: 2000,
  comment: 2000,
  issuePhotos: 5,
  completionPhotos: 10,
  photoBytes: 20 * MB,
  photoEdgePixels: 2048,
  photoQuality: 0.7,
  question: 500,
  emailBody: 50_000,
};
