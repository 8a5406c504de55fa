title: A father’s advice
story: Tobit’s troubles
intro: Tobit does not know that his prayer has been heard. He thinks that his life is nearly over, so he calls his son to his side.
talk: Tobit said, “What you yourself hate, do to no man.” What is one thing that you hate having done to you?

speeches: |
  2 I have asked ... | tobit | to himself
  3 My child, if | tobit | lovingly

notes: |
  12 | sexual | Tobit tells his son to be faithful and to marry a wife from his own people, as Abraham, Isaac and Jacob did.

scenes:
  - from: 1
    title: Honor your mother
    event: true
    alt: Blind Tobit, seated, blesses kneeling Tobias while Anna stands by with her spindle.
    picture: |
      house-interior morning medium
      chair 20
      tobit on:chair blessing blind focus
      tobias 52 left kneeling calm
      anna 81 left happy holding:spindle
  - from: 7
    title: Give what you can
    alt: Tobias offers a cloak to a poor man who sits in the street with an empty bowl.
    picture: |
      street noon close
      tobias 28 offering happy holding:cloak focus
      poor-man 72 left sitting amazed holding:bowl
  - from: 18
    title: The silver in Media
    event: true
    alt: Tobit tells an amazed Tobias about bags of silver, which appear in a thought bubble.
    picture: |
      rooftop sunset medium
      tobit 18 sitting blind
      tobias 52 left sitting amazed
      dream 62 focus
      money-bag in:dream count:3
      coins in:dream

echoes: |
  5 all your days
  11 a good gift
  21 fear not, my child

questions: |
  100 | 3 | Whom did Tobit tell his son to honor all the days of his life? | His mother | The king | His uncle | His teacher
  200 | 7 | From whom did Tobit tell his son never to turn his face away? | Any poor man | Any soldier | Any merchant | Any judge
  300 | 8 | What did Tobit say to do if you have only a little? | Give alms from that little | Keep it all for hard times | Borrow from your kindred | Bury it in the ground
  400 | 14 | What did Tobit say must be handed over at once to a man who works for you? | His wages | His cloak | His tools | His supper
  500 | 13 | What did Tobit call the mother of famine? | Idleness | Scornfulness | Drunkenness | Envy

quotations: |
  15 what you yourself hate ... no man

puzzleWords: |
  1 Gabael | He kept the silver safe for many years
  1 Rages | The city where the silver was waiting
