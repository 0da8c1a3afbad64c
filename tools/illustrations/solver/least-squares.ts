import { CholeskyDecomposition, Matrix } from 'ml-matrix';

export type ResidualFunction = (parameters: readonly number[]) => number[];

const DIFFERENCE_STEP = 0.05;
const MAXIMUM_DAMPING_ATTEMPTS = 6;
const MINIMUM_RELATIVE_IMPROVEMENT = 0.002;

function sumProducts(a: readonly number[], b: readonly number[]): number {
  let sum = 0;
  for (let index = 0; index < a.length; index++) sum += a[index]! * b[index]!;
  return sum;
}

/** Returns one forward-difference column per parameter. */
function computeJacobian(
  computeResiduals: ResidualFunction,
  parameters: readonly number[],
  residuals: readonly number[],
): number[][] {
  return parameters.map((value, parameterIndex) => {
    const shifted = [...parameters];
    shifted[parameterIndex] = value + DIFFERENCE_STEP;
    return computeResiduals(shifted).map(
      (residual, index) => (residual - residuals[index]!) / DIFFERENCE_STEP,
    );
  });
}

/**
 * Levenberg-Marquardt. `selectResiduals` is called once per iteration, because the set of
 * colliding pairs, and with it the residual count, changes as the parameters move.
 */
export function minimizeResiduals(
  selectResiduals: (parameters: readonly number[]) => ResidualFunction,
  initialParameters: readonly number[],
  maximumIterations: number,
): readonly number[] {
  let parameters = initialParameters;
  let damping = 1;
  for (let iteration = 0; iteration < maximumIterations; iteration++) {
    const computeResiduals = selectResiduals(parameters);
    const residuals = computeResiduals(parameters);
    const cost = sumProducts(residuals, residuals);
    const jacobian = computeJacobian(computeResiduals, parameters, residuals);
    const normalMatrix = new Matrix(jacobian.map((a) => jacobian.map((b) => sumProducts(a, b))));
    const gradient = Matrix.columnVector(jacobian.map((column) => sumProducts(column, residuals)));

    let nextCost = cost;
    for (let attempt = 0; attempt < MAXIMUM_DAMPING_ATTEMPTS && nextCost === cost; attempt++) {
      const dampedMatrix = Matrix.eye(parameters.length, parameters.length, damping).add(
        normalMatrix,
      );
      const step = new CholeskyDecomposition(dampedMatrix).solve(gradient);
      const candidate = parameters.map((value, index) => value - step.get(index, 0));
      const candidateResiduals = computeResiduals(candidate);
      const candidateCost = sumProducts(candidateResiduals, candidateResiduals);
      if (candidateCost < cost) {
        parameters = candidate;
        nextCost = candidateCost;
        damping /= 2;
      } else {
        damping *= 4;
      }
    }
    if (cost - nextCost <= cost * MINIMUM_RELATIVE_IMPROVEMENT) break;
  }
  return parameters;
}
