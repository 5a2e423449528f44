"""Stored results, and the causes of differences between runs or from a reference."""

TEXTS = {
    "result.headline.viscosity": "The viscosity was {value}.",
    "result.range.viscosity": "The viscosity ranged from {low} to {high}.",
    "result.mean.viscosity": "The mean viscosity was {value}.",
    "result.headline.speed": "The terminal speed was {value}.",
    "result.range.speed": "The terminal speed ranged from {low} to {high}.",
    "result.mean.speed": "The mean terminal speed was {value}.",
    "result.headline.reynolds": "The Reynolds number was {value}.",
    "result.range.reynolds": "The Reynolds number ranged from {low} to {high}.",
    "result.mean.reynolds": "The mean Reynolds number was {value}.",
    "result.headline.parameter": "The {name} was {value}.",
    "result.range.parameter": "The {name} ranged from {low} to {high}.",
    "result.entered": "That is the value entered for run {run}.",
    "result.headline.owner": "I don’t name people in answers.",
    "result.owner": "Open run {run} to see who recorded it.",
    "result.conditions": "Run {run} used the {diameter} ball at {temperature}.",
    "result.values": "It fell at {speed}, which gives {viscosity} and Re = {reynolds}.",
    "result.equal": "The {count} runs agree to the last digit shown.",
    "result.extremes": "Of {count} runs, run {lowest} is the lowest and run {highest} the highest.",
    "result.scatter": (
        "That is over {count} runs in {liquid} at about {temperature}, with a standard deviation "
        "of {deviation}."
    ),
    "result.excluded": "I left out the runs that were rejected or had other conditions ({count}).",
    "result.noRepeats": "A mean needs two runs under the same conditions that were not rejected.",
    "result.truncated": "The bars show the latest {count}.",
    "headline.temperature": "Mostly temperature.",
    "headline.wall": "Mostly the wall effect.",
    "headline.inertia": "Mostly inertia: Re is too high.",
    "headline.liquid": "Mostly the liquid.",
    "headline.ballSize": "Mostly the ball’s size.",
    "headline.ballDensity": "Mostly the ball’s density.",
    "headline.tracking": "Mostly poor tracking.",
    "headline.mistypedDiameter": "Probably a mistyped diameter.",
    "headline.mistypedTemperature": "Probably a mistyped temperature.",
    "headline.mistypedDensity": "Probably a mistyped ball density.",
    "headline.liquidOffTable": "Probably the liquid or its temperature.",
    "headline.unexplained": "A real difference that the records don’t explain.",
    "headline.none": "No real difference.",
    "headline.noReference": "There is no reference to compare with.",
    "headline.agrees": "It agrees with the reference.",
    "total.more": "Run {run} gave {size} more than run {base}.",
    "total.less": "Run {run} gave {size} less than run {base}.",
    "total.values": "Run {run} gave {value}, and run {base} gave {base_value}.",
    "extremes": "These two are the farthest apart of {count} runs.",
    "subject.run": "Run {run}",
    "subject.pronoun": "It",
    "temperature.warmer": (
        "{subject} was {step} warmer, and {liquid} thins by about {rate} per degree."
    ),
    "temperature.colder": (
        "{subject} was {step} colder, and {liquid} thins by about {rate} per degree of warming."
    ),
    "temperature.unquantified": (
        "The warmer run is the thinner one, as expected, but this liquid has no temperature data "
        "with which to check the {residual}."
    ),
    "temperature.equivalent": "A temperature error of {step} would be enough to cause it.",
    "differentLiquids": "They used different liquids, which accounts for {change}.",
    "withinUncertainty.residual": "What is left is within the uncertainty of ±{tolerance}.",
    "withinUncertainty.total": "The difference is within the uncertainty of ±{tolerance}.",
    "unexplained": (
        "After correcting for temperature, wall and inertia, the difference still exceeds the "
        "uncertainty. Check the thermometer and the scale marks, and look for bubbles on the ball."
    ),
    "alsoCheck": (
        "Check run {run} too: after all corrections it differs from the others by {residual}."
    ),
    "otherLiquidsLeftOut": "I left out the runs in other liquids.",
    "mistyped.diameter": (
        "Run {run} lists a {typed} ball, but it fell like one of about {implied}. The result grows "
        "with the diameter squared, so check it with a micrometer."
    ),
    "mistyped.alternatives": (
        "If the diameter is right, check the ball’s material, the liquid and its height."
    ),
    "mistyped.temperature": (
        "Run {run} lists {typed}, but its ball fell as if the liquid were at {implied}."
    ),
    "mistyped.density": "Run {run} lists {typed}, but its ball fell like one of {implied}.",
    "drag.wall": (
        "In run {run} the {diameter} ball spans {ratio} of the cylinder’s width, so the wall slows "
        "it more than Ladenburg’s correction allows for."
    ),
    "drag.inertia": (
        "At Re = {reynolds} in run {run}, the liquid’s inertia adds drag, which Stokes’ law "
        "mistakes for viscosity."
    ),
    "drag.bias": "That makes the result {bias} too high; the exact correction gives {corrected}.",
    "drag.alreadyCorrected": "The result shown already has the exact correction for this.",
    "drag.outsideTable": (
        "This is beyond the range of the exact correction, so the result is too high by an unknown "
        "amount."
    ),
    "tracking": "The speed in run {run} is doubtful: {problems}.",
    "tracking.windowNotSteady": "the speed was not steady in the chosen window",
    "tracking.speedDrift": "the speed drifted during the fall",
    "tracking.ballOffAxis": "the ball fell far from the axis",
    "tracking.lostOnce": "the ball was lost once",
    "tracking.lostRepeatedly": "the ball was lost {value} times",
    "tracking.scatter": "the points scatter by {value} around the fit",
    "tracking.manual": "the fall was timed by hand",
    "tracking.fewPoints": "only {value} points were fitted",
    "tracking.looseFit": "the fitted speed is uncertain by {value}",
    "tracking.lostTwice": "the ball was lost twice",
    "speed.total": "The ball fell at {speed} in run {run} and at {base_speed} in run {base}.",
    "speed.ballSize": (
        "Speed grows with the diameter squared, so the ball’s size multiplies it by {factor}."
    ),
    "speed.ballDensity": (
        "Speed is proportional to the density difference between ball and liquid, which multiplies "
        "it by {factor}."
    ),
    "speed.wall": "Drag from the wall and inertia multiplies the speed by {factor}.",
    "speed.temperature": (
        "A warmer liquid is thinner, so the temperature difference multiplies the speed by "
        "{factor}."
    ),
    "speed.liquid": "The liquids differ in viscosity, which multiplies the speed by {factor}.",
    "reference.missing": (
        "The liquid of run {run} has no known viscosity. Open the run and import a reference file."
    ),
    "reference.attached": "Run {run} gave {value} against its reference’s {reference} ({change}).",
    "reference.liquidData": (
        "Run {run} gave {value} against {reference} expected for {liquid} at {temperature} "
        "({change})."
    ),
    "reference.temperature": (
        "The reference fits the liquid at {nominal}, but the run was at {actual}."
    ),
    "reference.thinner": (
        "After the exact correction the gap is still {residual}. The liquid may be warmer than "
        "recorded, or diluted: glycerol, for one, absorbs water from the air."
    ),
    "reference.thicker": (
        "After the exact correction the gap is still {residual}. The liquid may be colder than "
        "recorded or of another grade, or a bubble may have slowed the ball."
    ),
    "reference.extrapolated": (
        "Outside 10 to 40 °C the liquid’s data are extrapolated, and can be tens of percent off."
    ),
    "reference.checkDiameter": "Check the ball’s diameter too.",
    "reference.speed": "Its speed differs from the reference’s by {change}.",
    "reference.farthest": "Of {count} runs, this one is the farthest from its reference.",
}
