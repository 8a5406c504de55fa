title: I didn’t mean to
story: Making things right
intro: Sometimes people do wrong without meaning to. God shows the way back for everyone, from the high priest to the most ordinary person in the camp.
talk: If you hurt someone by accident, why does it still help to say that you are sorry?
speeches: |
  2-12 Speak to the children ... | god | seriously
  13-21 If the whole ... | god | solemnly
  22-26 When a ruler ... | god | firmly
  27-35 If anyone of ... | god | with mercy
scenes:
  - from: 1
    title: When the priest does wrong
    alt: The high priest, sorry for his sin, sprinkles seven drops before the veil and the golden altar of incense.
    picture: |
      holy-place close
      aaron 26 vestments pointing sad holding:bowl focus
      incense-altar 78
      seven-drops 72 y:44
  - from: 13
    title: When everyone does wrong
    alt: Two gray-haired elders lay their hands on one young bull while all the people kneel behind them.
    picture: |
      desert noon cloudy
      crowd 26 back many kneeling sad y:56
      crowd 74 back many kneeling sad left y:56
      bull 50 size:0.85 y:97 focus
      elder 17 blessing sad size:0.85 y:98
      elder 85 left blessing sad size:0.85 y:98
  - from: 22
    title: When a ruler does wrong
    alt: A ruler in fine robes kneels humbly beside the goat that he has brought to the priest.
    picture: |
      tabernacle-court afternoon cloudy
      king 20 praying sad focus
      goat 52 dark
      priest 84 left welcoming calm
  - from: 27
    title: And he will be forgiven
    alt: A plain farmer brings a lamb, and the priest lifts his hands over him in a beam of light.
    picture: |
      tabernacle-court dawn close
      light-beam 30
      poor-man 27 kneeling joyful focus
      lamb 54
      priest 80 left blessing happy
      sparkles 30 y:28
echoes: |
  6 seven times
  20 they shall be forgiven
  35 he will be forgiven
questions: |
  100 | 31 | What did God promise a person who sinned by mistake and brought a sin offering? | He will be forgiven | He will be rich | He will be a priest | He will be famous
  200 | 6 | How many times did the priest sprinkle the blood of the sin offering before the veil? | Seven | Three | Ten | Twelve
  300 | 3 | What did the anointed priest offer when he himself had sinned by mistake? | A young bull | Two turtledoves | A female lamb | A bowl of flour
  400 | 15 | When all Israel sinned by mistake, who laid their hands on the offering? | The elders | The children | The soldiers | The singers
  500 | 22-23 | What did a ruler bring when he had sinned without knowing it? | A male goat | A female lamb | A red heifer | A young pigeon
puzzleWords: |
  13 Israel | The whole people, who could be forgiven together
