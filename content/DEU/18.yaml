title: A prophet like Moses
story: Kings, prophets and judges
intro: How will the people hear from God when Moses is gone? Moses gives a promise, which Christians see fulfilled in Jesus.
talk: Moses said of the promised prophet, “You shall listen to him.” What is one thing Jesus said that you want to listen to?
speeches: |
  1-8 The priests and ... | moses | with respect
  9-14 When you have come ... | moses | firmly
  15-22 The LORD your God will ... | moses | full of hope
scenes:
  - from: 1
    title: The first of the fleece
    alt: A family brings a priest fluffy wool, grain and oil, with their sheep trotting along.
    picture: |
      pasture morning
      priest 86 left welcoming joyful
      woman 40 offering happy holding:fleece focus
      man 13 carrying happy holding:sheaf
      oil 72 y:98
      lamb 56 y:98
      sheep 62 middle
  - from: 9
    title: No fortune-tellers
    alt: A father leads his daughter past a fortune-teller’s smoky pot and dark tent.
    picture: |
      desert dusk
      tent 20 middle size:0.7
      false-prophet 13 blessing sly
      pot 36 size:1.4
      smoke on:pot color:purple size:0.8
      man 66 left refusing stern focus
      girl 87 walking calm
  - from: 15
    title: Listen to him
    alt: Moses points down the road to a far-off prophet who speaks in the light of dawn.
    picture: |
      road dawn
      moses 20 pointing joyful size:1.1 focus
      light 62 burst
      glow 64 back size:1.6
      man 64 back left speaking happy color:white size:1.35 y:78
      girl 88 left looking-up amazed
notes: |
  10 | violent | No one in Israel may harm a child for an idol, tell fortunes or practice magic.

echoes: |
  4 the fleece of your sheep
  13 You shall be blameless
  15 listen to him
questions: |
  100 | 15 | What did Moses say that the people must do when God sent a prophet like him? | Listen to him | Hide from him | Laugh at him | Send him away
  200 | 4 | What were the Israelites to give the priest from their sheep, along with first grain, wine and oil? | The first fleece | The first milk | The longest horns | The loudest bell
  300 | 18 | What did God say that he would put in the promised prophet’s mouth? | His words | A burning coal | Sweet honey | A new song
  400 | 2 | What did Moses say is the inheritance of the Levites? | The LORD | The hill country | The Jordan valley | The gold of Egypt
  500 | 22 | How could Israel know that a prophet’s word was not from the LORD? | The thing did not happen | He spoke it in secret | He was not a Levite | The elders disliked it
quotations: |
  15 The LORD your God will raise ... like me
puzzleWords: |
  1 Levi | The tribe whose inheritance is the LORD
  16 Horeb | Where the people were afraid of the great fire
