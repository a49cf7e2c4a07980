/** `kind` is a key of MODEL_PROBLEMS. `detail` is for the operator's log, and holds none of the project's text. */
export class ModelProblem extends Error {
  constructor(kind, detail) {
    super(detail);
    this.kind = kind;
  }
}
