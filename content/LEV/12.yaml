title: When a baby is born
story: Clean and unclean
intro: A new mother stays quietly at home for a time, and then brings a gift to God. Long afterward, Mary will keep this very law when she brings baby Jesus to the Temple.
talk: A mother brought a gift to God after her baby was born. What do you know about the first time you were brought to church?
speeches: |
  2-5 Speak to the children ... | god | gently
  6-8 When the days ... | god | tenderly
scenes:
  - from: 1
    title: Quiet days at home
    alt: Inside a lamplit tent, a mother rests with her newborn baby while the family gathers near.
    picture: |
      tent-interior dusk close
      woman 40 cradling peaceful holding:baby focus
      man 84 left kneeling joyful
      girl 14 reaching happy
      cradle 62 y:98 size:0.9
  - from: 6
    title: A mother’s gift
    alt: A mother carries her baby to the priest at the Tent, with a lamb and two turtledoves.
    picture: |
      tabernacle-court morning
      woman 30 cradling happy holding:baby color:blue focus
      priest 82 left welcoming happy
      lamb 10
      dove 51 perched
      dove 65 perched left
      light 30
notes: |
  2-5 | bodily | After a baby is born, the mother waits at home for a set number of days before she comes to the holy place.
  7 | bodily | The priest offers her gift to the LORD, and she may join in worship again.
echoes: |
  6 a year old lamb
  8 two turtledoves
questions: |
  100 | 6 | Which animal did a new mother bring as her burnt offering? | A lamb | A camel | A donkey | A deer
  200 | 6 | To whom did a new mother hand her offering? | The priest | The midwife | The judge | Her father
  300 | 8 | What could a new mother bring if she was poor? | Two turtledoves | Two small fish | Two copper coins | Two barley loaves
  400 | 6 | Where did a mother bring her offering after having a baby? | The door of the Tent of Meeting | The foot of Mount Sinai | A clean place outside the camp | The inside of the Holy Place
  500 | 6 | How old was the animal for a new mother’s burnt offering to be? | One year | Eight days | One month | Three years
puzzleWords: |
  1 Moses | God gave him the law for new mothers
