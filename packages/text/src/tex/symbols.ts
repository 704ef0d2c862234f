/** Parses whitespace-separated `name=value` pairs. */
function parseSymbolTable(table: string): Map<string, string> {
  const entries = [...table.matchAll(/(\w+)=(\S+)/g)];
  return new Map(entries.map(([, name, value]) => [name, value]));
}

function parseNames(names: string): Set<string> {
  return new Set(names.trim().split(/\s+/));
}

export const SYMBOLS = parseSymbolTable(`
  alpha=α beta=β gamma=γ delta=δ epsilon=ε varepsilon=ε zeta=ζ eta=η theta=θ vartheta=θ iota=ι
  kappa=κ lambda=λ mu=μ nu=ν xi=ξ pi=π rho=ρ sigma=σ tau=τ upsilon=υ phi=φ varphi=φ chi=χ psi=ψ
  omega=ω Gamma=Γ Delta=Δ Theta=Θ Lambda=Λ Xi=Ξ Pi=Π Sigma=Σ Phi=Φ Psi=Ψ Omega=Ω ell=l
  times=× div=÷ cdot=· centerdot=· bullet=• pm=± mp=∓ ast=* circ=° degree=° oplus=⊕ otimes=⊗ odot=⊙
  lt=< gt=> le=≤ leq=≤ leqslant=≤ ge=≥ geq=≥ geqslant=≥ ne=≠ neq=≠ approx=≈ equiv=≡ cong=≅ sim=~
  backsim=∽ propto=∝ ll=≪ gg=≫ parallel=∥ perp=⊥ bot=⊥ top=⊤ mid=| vert=| lvert=| rvert=| Vert=‖
  in=∈ notin=∉ subset=⊂ subseteq=⊆ subsetneq=⊊ supset=⊃ supseteq=⊇ cap=∩ cup=∪ bigcap=∩ bigcup=∪
  emptyset=∅ varnothing=∅ complement=∁ setminus=∖ forall=∀ exists=∃ neg=¬ wedge=∧ vee=∨ bigvee=∨
  because=∵ therefore=∴ infty=∞ sum=∑ prod=∏ int=∫ oint=∮ partial=∂ nabla=∇ prime=′ colon=: And=&
  angle=∠ triangle=△ vartriangle=△ bigtriangleup=△ blacktriangle=▲ square=□ Box=□ blacksquare=■
  bigcirc=○ star=☆ bigstar=★ diamond=◇ diamondsuit=◇ heartsuit=♡ frown=⌒ checkmark=✓ pounds=£ yen=¥
  cdots=… ldots=… dots=… ddots=… vdots=⋮ lfloor=⌊ rfloor=⌋ lceil=⌈ rceil=⌉ langle=⟨ rangle=⟩
  lbrace={ rbrace=} lbrack=[ rbrack=] to=→ rightarrow=→ longrightarrow=→ xrightarrow=→ leftarrow=←
  Rightarrow=⇒ implies=⇒ Leftrightarrow=⇔ iff=⇔ leftrightarrow=↔ rightleftharpoons=⇌ uparrow=↑
  downarrow=↓ textless=< textgreater=> textbar=| textquotesingle=' textasciitilde=~ bmod=mod
`);

/** Accents print as combining marks, because `0.\dot{3}` is not `0.3`. */
export const ACCENTS = parseSymbolTable(`
  dot=\u0307 ddot=\u0308 bar=\u0305 overline=\u0305 vec=\u20d7 overrightarrow=\u20d7 hat=\u0302
  widehat=\u0302 tilde=\u0303 not=\u0338
`);

export const FRACTION_COMMANDS = parseNames("frac dfrac tfrac cfrac");

/** Commands whose argument is text, in which spaces print. */
export const TEXT_COMMANDS = parseNames("text textrm textbf textit emph mbox ce pu");

export const SPACE_COMMANDS = new Set([...parseNames("quad qquad space enspace , : ;"), " "]);

/** Commands that print nothing themselves. A group that follows prints as usual. */
export const STYLE_COMMANDS = parseNames(`
  ! rm bf it mathrm mathbf mathit mathsf mathbb mathcal boldsymbol operatorname mathop boxed
  underline uline underbrace overbrace displaystyle textstyle scriptstyle limits nolimits hline
  big Big bigg Bigg bigl bigr Bigl Bigr small large Large huge overset underset stackrel
`);

/** Commands whose argument prints nothing. */
export const INVISIBLE_COMMANDS = parseNames("hspace vspace phantom color textcolor cline");
