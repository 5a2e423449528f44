"""Reliability, the validity of Stokes' law, and advice."""

TEXTS = {
    "problem.wall": "The ball is too large for the cylinder.",
    "problem.inertia": "The Reynolds number is too high.",
    "problem.tracking": "Poor tracking.",
    "problem.mistypedDiameter": "Probably a mistyped diameter.",
    "problem.mistypedTemperature": "Probably a mistyped temperature.",
    "problem.mistypedDensity": "Probably a mistyped ball density.",
    "problem.uncertainty": "A wide uncertainty.",
    "problem.unexplained": "An unexplained outlier.",
    "headline.best": "Run {code} is the most reliable.",
    "headline.sound": "This run looks sound.",
    "headline.allSound": "No run stands out.",
    "headline.offReference": "Well tracked, but off the reference.",
    "reliability.best": (
        "Of {count} runs, run {run} ranks first on tracking, agreement with the others, bias and "
        "uncertainty together."
    ),
    "reliability.worst": "Of {count} runs, run {run} is the least reliable.",
    "reliability.doubtful": "Treat run {run} with care.",
    "reliability.sound": "Run {run} shows no tracking problem or large bias.",
    "reliability.agrees": "It agrees with the other runs in this liquid.",
    "reliability.noPeers": "There is no other run in this liquid to check it against.",
    "reliability.allSound": (
        "None of the {count} runs has a tracking problem or a large bias, and they agree once the "
        "conditions are allowed for. Run {run} ranks last on uncertainty and bias together."
    ),
    "deviation.above": (
        "After all corrections, run {run} is {size} above run {base}, which is typical of the rest."
    ),
    "deviation.below": (
        "After all corrections, run {run} is {size} below run {base}, which is typical of the rest."
    ),
    "halfWidth": "The viscosity is uncertain by ±{half_width} at 95\u00a0% confidence.",
    "stokes.holds": "Stokes’ law holds.",
    "stokes.roughly": "Stokes’ law holds only roughly.",
    "stokes.all.wall": "Stokes’ law fails: the ball is too large for the cylinder.",
    "stokes.all.inertia": "Stokes’ law fails: the Reynolds number is too high.",
    "stokes.some.wall": "Stokes’ law fails where the ball is too large for the cylinder.",
    "stokes.some.inertia": "Stokes’ law fails where the Reynolds number is too high.",
    "stokes.count": (
        "Re is below 1 and the ball under a fifth of the cylinder’s width in {valid_count} of "
        "{count} runs."
    ),
    "stokes.withinLimits": (
        "The flow is laminar, with Re at most {reynolds} (the limit is 1), and the ball spans at "
        "most {ratio} of the cylinder’s width (the limit is 20\u00a0%)."
    ),
    "stokes.runWithinLimits": (
        "In run {run} the flow is laminar, with Re = {reynolds} (the limit is 1), and the ball "
        "spans {ratio} of the cylinder’s width (the limit is 20\u00a0%)."
    ),
    "stokes.remainingBias": (
        "Ladenburg’s wall correction leaves a bias of {bias} in run {run}, which the exact "
        "correction removes."
    ),
    "stokes.laminar": "The flow is still laminar, but the law also needs Re well below 1.",
    "action.temperature": "Keep the temperature steady.",
    "action.wall": "Use a smaller ball or a wider cylinder.",
    "action.inertia": "Lower Re with a smaller or lighter ball.",
    "action.tracking": "Improve the tracking.",
    "action.mistypedDiameter": "Measure the ball’s diameter again.",
    "action.mistypedTemperature": "Read the temperature again.",
    "action.mistypedDensity": "Check the ball’s density.",
    "action.liquidOffTable": "Check the liquid and its temperature.",
    "action.unexplained": "Repeat the run that stands out.",
    "action.none": "Your method looks sound.",
    "advice.temperatureSpread": (
        "Run {run} was {step} warmer than run {base}, which alone lowers the viscosity by {size}. "
        "Unless you varied it on purpose, let the liquid settle and read its temperature at every "
        "drop."
    ),
    "advice.tracking": (
        "Use even light, a plain background and a drop guide, and hold the phone still."
    ),
    "advice.noBudget": "Open run {run} to see its uncertainty budget.",
    "advice.repeat": "Drop at least three balls, so that the scatter can be checked.",
    "advice.bars": "The bars show the largest standard uncertainties.",
    "source.ballDiameter": "Ball diameter",
    "source.cylinderDiameter": "Cylinder diameter",
    "source.ballDensity": "Ball density",
    "source.liquidDensity": "Liquid density",
    "source.velocityFit": "Speed fit",
    "source.velocityScale": "Video scale",
    "source.axisOffset": "Offset from axis",
    "remedy.ballDiameter": (
        "The largest uncertainty in run {run} comes from the ball’s diameter ({size}): measure it "
        "with a micrometer in several directions."
    ),
    "remedy.cylinderDiameter": (
        "The largest uncertainty in run {run} comes from the cylinder’s diameter ({size}): measure "
        "it with callipers."
    ),
    "remedy.ballDensity": (
        "The largest uncertainty in run {run} comes from the ball’s density ({size}): weigh a "
        "batch of balls to find it."
    ),
    "remedy.liquidDensity": (
        "The largest uncertainty in run {run} comes from the liquid’s density ({size}): measure it "
        "with a hydrometer."
    ),
    "remedy.velocityFit": (
        "The largest uncertainty in run {run} comes from the fitted speed ({size}): track a longer "
        "stretch of the fall."
    ),
    "remedy.velocityScale": (
        "The largest uncertainty in run {run} comes from the video’s scale ({size}): fill the "
        "screen with the column and set the scale marks with the loupe."
    ),
    "remedy.axisOffset": (
        "The largest uncertainty in run {run} comes from the ball’s offset from the axis ({size}): "
        "use a drop guide or a second phone."
    ),
}
