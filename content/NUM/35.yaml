title: Six safe cities
story: A land to share
intro: The Levites will need places to live. And someone who causes a terrible accident will need a place to run.
talk: God knows the difference between an accident and something done on purpose. Why should we listen to the whole story before we blame someone?

speeches: |
  2 Command the | god | instructing
  10 Speak to the | god | like a fair judge

scenes:
  - from: 1
    title: Towns for the Levites
    alt: A Levite family stands by a little town ringed with green pasture, cows and sheep.
    picture: |
      valley morning wide
      city 56 middle size:0.75 y:72 focus
      cow 86 middle left grazing
      sheep 44 middle count:3 grazing
      levite 11 waving size:1.2
      woman 27 cradling color:cream size:1.15
      sheep 54 grazing
      cow 80 left y:97
  - from: 9
    title: Run to the city of refuge
    alt: A man runs along a road toward a wide-open city gate, where an elder holds out his arms.
    picture: |
      desert afternoon
      gate 70 middle open size:0.85
      elder 70 middle left welcoming size:0.85
      man 27 running worried focus
  - from: 22
    title: A fair hearing
    alt: Elders sit in the gate listening to two witnesses, with a worried man kept safe behind them.
    picture: |
      city-gate morning
      man 8 middle worried
      bench 26
      judge on:bench thinking focus
      elder 46 middle stern
      scales 53 size:1.2
      man 73 left speaking
      woman 91 left

notes: |
  16-21 | violent | Anyone who kills another person on purpose is a murderer and must pay with his life.

echoes: |
  3 all their animals
  13 six cities of refuge
  34 where I dwell

questions: |
  100 | 3 | What were the pasture lands around the Levites’ cities for? | Their animals | Their races | Their markets | Their ships
  200 | 13 | How many cities of refuge did God tell Moses there should be? | Six | Two | Ten | Twelve
  300 | 11 | A city of refuge sheltered someone who had caused a death in what way? | Unwittingly | For money | In hatred | By lying in wait
  400 | 25 | How long did a person have to stay in a city of refuge? | Until the high priest’s death | Until the next Passover | Until seven years had passed | Until he paid a ransom
  500 | 7 | How many cities in all did God tell Moses to give the Levites? | Forty-eight | Twenty-four | Thirty-six | Seventy-two

puzzleWords: |
  1 Jericho | The city across the Jordan from Israel’s camp
