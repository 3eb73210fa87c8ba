from datetime import timedelta
from random import Random

from awwab.accounts.enums import Sex
from awwab.community.models import ReactionKind
from awwab.community.reactions import set_reaction
from dev.demo_data.users import create_demo_post, create_demo_user, has_demo_user

# Alias, sex, streak days and text. The days surround those of a new account and of the test logins.
DEMO_POSTS = (
    ("MorningPalm", Sex.MAN, 22, "Phone charges in the kitchen now. Three nights in a row I’ve made Fajr."),
    ("FirstLight", Sex.MAN, 1, "Starting again today. I made wudu, prayed two rak’ahs and came here."),
    ("DesertRain", Sex.WOMAN, 114, "Urges still visit. They just don’t get to stay for tea any more."),
    ("StillRiver", Sex.WOMAN, 23, "Hard evening. Made wudu, walked around the block, and it passed."),
    ("NewMoon", Sex.WOMAN, 3, "I thought I was the only sister. Thank you all for being here."),
    ("OpenDoor", Sex.MAN, 20, "Twenty days. I haven’t seen this number in two years."),
    ("TallCypress", Sex.MAN, 117, "What changed most is my sleep. In bed by eleven, phone in the hall."),
    ("صبر جميل", Sex.MAN, 18, "الحمد لله، يوم آخر. ادعوا لي بالثبات."),
    ("SmallSteps", Sex.MAN, 2, "Tried 5-4-3-2-1 at midnight. Felt silly, and it helped."),
    ("GreenValley", Sex.WOMAN, 19, "Quran 39:53 is on my mirror now. I read it every morning."),
)


def load_community_demo_data() -> None:
    if has_demo_user(DEMO_POSTS[0][0]):
        return
    random = Random(0)
    authors = [create_demo_user(alias, sex, streak_days) for alias, sex, streak_days, _ in DEMO_POSTS]
    for index, (*_, text) in enumerate(DEMO_POSTS):
        post = create_demo_post(authors[index], text, age=timedelta(minutes=12 + 35 * index))
        for reader in random.sample(authors, k=random.randint(3, len(authors))):
            set_reaction(reader, post.id, random.choice(list(ReactionKind)))
