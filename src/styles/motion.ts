/** Reanimated skips these animations when the system asks for reduced motion. */
export const SPRING = { damping: 22, stiffness: 320, mass: 0.7 };
