/** The transforms' rounding error is below this fraction of the largest input value. */
const RELATIVE_ERROR_BOUND = 1e-14;

/** Returns the discrete Fourier transform by the Stockham algorithm, overwriting the input. The length is a power of 2. */
function calculateTransform(inputReal, inputImaginary) {
    const {length} = inputReal;
    const halfLength = length / 2;
    let source = {real: inputReal, imaginary: inputImaginary};
    let destination = {real: new Float64Array(length), imaginary: new Float64Array(length)};

    for (let stride = 1; stride < length; stride *= 2) {
        const {real, imaginary} = source;
        const {real: nextReal, imaginary: nextImaginary} = destination;
        for (let offset = 0; offset < halfLength; offset += stride) {
            const angle = (-Math.PI * offset) / halfLength;
            const cosine = Math.cos(angle);
            const sine = Math.sin(angle);
            for (let index = offset; index < offset + stride; index++) {
                const lowReal = real[index];
                const lowImaginary = imaginary[index];
                const highReal = real[index + halfLength];
                const highImaginary = imaginary[index + halfLength];
                const realDifference = lowReal - highReal;
                const imaginaryDifference = lowImaginary - highImaginary;
                const sumIndex = index + offset;
                nextReal[sumIndex] = lowReal + highReal;
                nextImaginary[sumIndex] = lowImaginary + highImaginary;
                nextReal[sumIndex + stride] = realDifference * cosine - imaginaryDifference * sine;
                nextImaginary[sumIndex + stride] = realDifference * sine + imaginaryDifference * cosine;
            }
        }
        [source, destination] = [destination, source];
    }
    return source;
}

/**
 * Convolves two arrays of probabilities in O(n log n) time. A result within the rounding error of 0 is exactly 0.
 *
 * @param {number[]} left
 * @param {number[]} right
 * @returns {number[]}
 */
export function convolveByTransform(left, right) {
    const resultLength = left.length + right.length - 1;
    const length = 2 ** Math.ceil(Math.log2(resultLength));
    const paddedLeft = new Float64Array(length);
    const paddedRight = new Float64Array(length);
    paddedLeft.set(left);
    paddedRight.set(right);

    // The imaginary part of (left + i right)² is 2 left right, so one transform serves both arrays.
    const {real, imaginary} = calculateTransform(paddedLeft, paddedRight);
    const squareReal = real.map((value, index) => value * value - imaginary[index] * imaginary[index]);
    const squareImaginary = real.map((value, index) => 2 * value * imaginary[index]);
    // Exchanging the real and imaginary parts, before and after, inverts the transform.
    const {real: sums} = calculateTransform(squareImaginary, squareReal);
    const errorBound = RELATIVE_ERROR_BOUND * Math.max(...left, ...right);
    return Array.from(sums.subarray(0, resultLength), (sum) => {
        const probability = sum / (2 * length);
        return probability < errorBound ? 0 : probability;
    });
}
