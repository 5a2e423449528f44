"""Questions by topic, in both languages."""

from datetime import date

from viscope.ai.questions.parsing import Question, normalize_text, parse_question

WORDINGS = {
    "difference": [
        "Why do runs differ?",
        "how come my results are all over the place",
        "What explains the spread in viscosity?",
        "My measurements don't agree with each other. What went wrong?",
        "Why didn't I get the same value every time?",
        "为什么我的实验结果不一样？",
        "这几次测量差别为何这么大",
    ],
    "reliability": [
        "Which run is least reliable?",
        "which measurement should I throw out",
        "Is there an outlier in my data?",
        "What's my worst drop, and why?",
        "Which result can I trust the least?",
        "哪次实验最不可靠？",
        "有没有需要重做的数据",
    ],
    "stokes": [
        "Is Stokes’ law valid?",
        "does stokes law hold here",
        "Was the flow laminar?",
        "Is my Reynolds number low enough?",
        "Can I assume creeping flow in these runs?",
        "斯托克斯定律成立吗？",
        "雷诺数够小吗",
    ],
    "reference": [
        "Why does it differ from the reference?",
        "why don't I get the textbook value",
        "How far are my results from the literature?",
        "Does my viscosity match the table?",
        "Why is the result not what theory predicts?",
        "为什么和参考值不一样？",
        "测得的黏度与理论值相符吗",
    ],
    "advice": [
        "What should I change next time?",
        "how can I get more accurate results",
        "Any tips for improving my experiment?",
        "How do I reduce the error?",
        "What would you do differently?",
        "下次该改进什么？",
        "怎样才能测得更准",
    ],
    "effect": [
        "How does temperature affect viscosity?",
        "what happens to the speed if I use a bigger ball",
        "Does Re depend on the ball's diameter?",
        "Does a heavier ball fall faster?",
        "Show the relationship between tube width and velocity",
        "温度对黏度有什么影响？",
        "小球越大下落越快吗",
    ],
    "other": [
        "What is the capital of France?",
        "Write me a poem",
        "What's the difference between cats and dogs?",
        "Which pizza is best?",
        "How can I improve my French?",
        "今天天气怎么样？",
        "猫和狗有什么区别",
    ],
}


def parse_text(text: str) -> Question:
    return parse_question(normalize_text(text), date(2026, 3, 4), has_names=False, has_origin=False)
