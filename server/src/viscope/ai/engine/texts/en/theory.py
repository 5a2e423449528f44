"""Effects of the parameters, and definitions."""

TEXTS = {
    "effect.temperature.speed": "Warmer liquid, faster fall.",
    "effect.temperature.viscosity": "Warmer liquid, lower viscosity.",
    "effect.temperature.reynolds": "Warmer liquid, much higher Re.",
    "effect.ballDiameter.speed": "Larger ball, faster fall.",
    "effect.ballDiameter.viscosity": "The viscosity is the same, but a large ball reads high.",
    "effect.ballDiameter.reynolds": "Larger ball, much higher Re.",
    "effect.ballDensity.speed": "Denser ball, faster fall.",
    "effect.ballDensity.viscosity": "The viscosity is the same, unless the ball gets too fast.",
    "effect.ballDensity.reynolds": "Denser ball, higher Re.",
    "effect.cylinderDiameter.speed": "Narrower cylinder, slower fall.",
    "effect.cylinderDiameter.viscosity": (
        "The viscosity is the same, but a narrow cylinder reads high."
    ),
    "effect.cylinderDiameter.reynolds": "Narrower cylinder, lower Re.",
    "effect.liquidHeight.speed": "The height doesn’t change the terminal speed.",
    "effect.liquidHeight.viscosity": "The height doesn’t change the viscosity.",
    "effect.liquidHeight.reynolds": "The height doesn’t change Re.",
    "effect.liquid.speed": "Thicker liquid, slower fall.",
    "effect.liquid.viscosity": "Each liquid has its own viscosity.",
    "effect.liquid.reynolds": "Thicker liquid, much lower Re.",
    "law.temperature.viscosity": (
        "Viscosity falls roughly exponentially as a liquid warms, because its molecules slip past "
        "each other more easily."
    ),
    "law.temperature.speed": (
        "Viscosity falls roughly exponentially as a liquid warms, and the terminal speed is "
        "inversely proportional to it."
    ),
    "law.temperature.reynolds": (
        "Warming lowers the viscosity and so also speeds the ball up. Both raise Re = ρvd/η, which "
        "goes as 1/η²."
    ),
    "law.ballDiameter.speed": (
        "Weight grows with the diameter cubed but drag only with the diameter, so speed grows with "
        "its square. A near wall or a high Re makes it grow more slowly."
    ),
    "law.ballDiameter.viscosity": (
        "Viscosity belongs to the liquid, not the ball. A large ball meets more drag from the wall "
        "and from inertia than Ladenburg’s correction allows for."
    ),
    "law.ballDiameter.reynolds": (
        "Speed grows with the diameter squared, so Re = ρvd/η grows with its cube, or more slowly "
        "near a wall or above Re = 1."
    ),
    "law.ballDensity.speed": (
        "The ball is driven by its weight minus its buoyancy, so speed is proportional to the "
        "ball’s density minus the liquid’s."
    ),
    "law.ballDensity.viscosity": (
        "The formula allows for the ball’s density. But a denser ball is faster, and as Re "
        "approaches 1, inertia makes the result too high."
    ),
    "law.ballDensity.reynolds": (
        "Re is proportional to the speed, and so to the ball’s density minus the liquid’s."
    ),
    "law.cylinderDiameter.speed": (
        "The liquid has to flow back between ball and wall, which adds drag. Ladenburg’s estimate "
        "divides the speed by 1 + 2.4\u00a0d/D."
    ),
    "law.cylinderDiameter.viscosity": (
        "The wall adds drag. Ladenburg’s correction removes most of it, but falls short once the "
        "ball spans more than about a tenth of the cylinder’s width."
    ),
    "law.cylinderDiameter.reynolds": (
        "A near wall slows the ball, and Re is proportional to the speed."
    ),
    "law.liquidHeight.speed": (
        "Away from the surface and the bottom, the speed is set by the balance of forces. A taller "
        "column only gives a longer steady stretch to measure."
    ),
    "law.liquidHeight.viscosity": (
        "A taller column only gives a longer steady stretch to measure. But the height sets the "
        "video’s scale, so an error in it passes straight into the result."
    ),
    "law.liquidHeight.reynolds": (
        "Re depends on the ball, the liquid and the terminal speed, and the height changes none of "
        "them."
    ),
    "law.liquid.speed": (
        "Drag is proportional to the viscosity, so twice the viscosity gives half the terminal "
        "speed."
    ),
    "law.liquid.viscosity": (
        "Compare liquids only at the same temperature, because viscosity changes by several "
        "percent per degree."
    ),
    "law.liquid.reynolds": (
        "A higher viscosity also slows the ball. Both lower Re = ρvd/η, which goes as 1/η²."
    ),
    "trend": (
        "Across {count} comparable runs, {quantity} went from {first_result} at {first_value} (run "
        "{first}) to {last_result} at {last_value} (run {last})."
    ),
    "trend.perDegree": "That is {rate} per degree.",
    "trend.power": (
        "A power law fitted to them has exponent {exponent}; Stokes’ law gives {expected}."
    ),
    "trend.corrected": "After all corrections the change is {change}.",
    "trend.missing": (
        "Your archive can’t show this yet: it needs two runs that differ only in {parameter}."
    ),
    "measured.speed": "the speed",
    "measured.viscosity": "the measured viscosity",
    "measured.reynolds": "Re",
    "definition.viscosity.headline": "Viscosity is a liquid’s resistance to flow.",
    "definition.viscosity.detail": (
        "It is the shear stress divided by the rate of shear. A ball falls more slowly through a "
        "more viscous liquid, which is how this experiment measures it."
    ),
    "definition.viscosity.example": "Run {run} gave {value}.",
    "definition.speed.headline": "At terminal speed the forces on the ball balance.",
    "definition.speed.detail": (
        "Drag grows as the ball speeds up, until drag and buoyancy together equal its weight. From "
        "then on it falls steadily."
    ),
    "definition.speed.example": "In run {run} it was {value}.",
    "definition.reynolds.headline": "The Reynolds number compares inertia with viscous drag.",
    "definition.reynolds.detail": (
        "Re = ρvd/η, from the liquid’s density and viscosity and the ball’s speed and diameter. "
        "Stokes’ law needs it well below 1."
    ),
    "definition.reynolds.example": "In run {run} it was {value}.",
    "definition.stokes.headline": "Stokes’ law gives the drag on a slow sphere.",
    "definition.stokes.detail": (
        "The drag is F = 3πηdv. Set equal to weight minus buoyancy, it gives the viscosity from "
        "the terminal speed. It assumes Re well below 1 and distant walls."
    ),
    "definition.stokes.example": "In run {run}, Re was {value}.",
    "definition.wallCorrection.headline": (
        "The wall correction allows for the cylinder slowing the ball."
    ),
    "definition.wallCorrection.detail": (
        "Ladenburg’s factor k = 1 + 2.4\u00a0d/D turns the measured speed into the speed without "
        "walls. It falls short once the ball spans more than about a tenth of the cylinder’s width."
    ),
    "definition.wallCorrection.example": "In run {run}, k was {value}.",
    "definition.exactCorrection.headline": "The exact correction allows for both wall and inertia.",
    "definition.exactCorrection.detail": (
        "It replaces Ladenburg’s factor with the drag computed from the Navier–Stokes equations "
        "for the run’s d/D and Re."
    ),
    "definition.exactCorrection.example": "For run {run} it gives {value}.",
    "definition.uncertainty.headline": "The uncertainty says how far the result could be off.",
    "definition.uncertainty.detail": (
        "It combines the uncertainties of the diameters, the densities and the speed into an "
        "interval at 95\u00a0% confidence. It does not cover a mistyped value or the formula’s "
        "bias."
    ),
    "definition.uncertainty.example": "In run {run} it was ±{value}.",
}
