title: A curse turns into a blessing
story: Balaam and Balak
intro: King Balak has brought Balaam a long way to curse Israel. But Balaam can say only what God gives him to say.
talk: Balaam said that God does not lie, and does what he says. Which of God’s promises makes you most glad?

speeches: |
  1 Build here | balaam | giving orders
  3 Stand by | balaam
  4 I have prepared | balaam | respectfully
  5 Return to Balak | god
  7 From Aram | balaam | proclaiming
  11 What have you | balak | shocked
  12 Must I not | balaam | shrugging
  13 Please come | balak | coaxing
  15 Stand here | balaam
  16 Return to Balak | god
  17 What has | balak | eagerly
  18 Rise up, Balak | balaam | boldly
  25 Neither curse | balak | exasperated
  26 Didn’t I tell | balaam | calmly
  27 Come now | balak | trying again
  29 Build seven | balaam

scenes:
  - from: 1
    title: Seven altars
    event: true
    alt: Seven stone altars smoke in a row on a hilltop, where Balaam and King Balak stand with a bull and a ram.
    picture: |
      summit morning wide
      seven-altars 50 middle size:1.4 y:76 focus
      bull 15 y:97 size:0.85
      balaam 41 speaking y:97
      balak 60 left y:97
      ram 82 left y:97 size:1.2
  - from: 13
    title: A people like a lion
    alt: Balaam points to a vision of a great roaring lion over Israel’s tents, while King Balak stares.
    picture: |
      desert dawn
      tent-plain
      dream 64 golden y:26 focus
      lion in:dream roaring size:1.15
      balak 10 amazed size:0.85
      balaam 30 pointing-up size:0.85
  - from: 25
    title: Try another mountain
    event: true
    alt: A cross King Balak leads Balaam up yet another steep peak above the desert, with tired princes trailing behind.
    picture: |
      desert afternoon wide
      steep-peak 62 middle size:1.15
      altar on:steep-peak size:0.5
      balak 58 pointing-up angry size:1.25 focus
      balaam 38 walking tired holding:staff size:1.2
      moabite-prince 20 carrying tired
      moabite-prince 7 walking tired size:0.9

notes: |
  24 | violent | Balaam says that Israel is like a lion, which will not rest until it has won.

echoes: |
  1 seven bulls and seven rams
  9 From the hills
  20 He has blessed

questions: |
  100 | 11 | What did Balaam do to the people of Israel that shocked King Balak? | Blessed them | Chased them | Robbed them | Laughed at them
  200 | 1 | How many altars did Balaam ask Balak to build in each place? | Seven | Two | Ten | Twelve
  300 | 19 | Balaam said, “God is not a man, that he should…” what? | Lie | Sleep | Hunger | Fear
  400 | 22 | Balaam said that Israel, brought out of Egypt, has the strength of which animal? | The wild ox | The brown bear | The war horse | The great eagle
  500 | 14 | To which field on top of Pisgah did Balak take Balaam? | Zophim | Machpelah | Jahaz | Eshcol

quotations: |
  8 How shall I curse whom God has not cursed
  25 Neither curse them at all, nor bless them at all

puzzleWords: |
  14 Pisgah | The mountain where Balak tried a second time
